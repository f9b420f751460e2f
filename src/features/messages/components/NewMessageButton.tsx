import { useCurrentUser } from '@/api/currentUser';
import type { ClientMessageInputKind, TransactionOverview } from '@/api/generated/api.schemas';
import { OnlineAddButton } from '@/components/OnlineAddButton';
import { ActionSheet } from '@/components/ui';

import { MESSAGE_KINDS } from '../messageDisplay';
import { openMessageComposer } from '../navigation';

export function NewMessageButton({ transaction }: { transaction: TransactionOverview }) {
  const { features } = useCurrentUser().brokerage;
  const buildAction = (kind: ClientMessageInputKind) => ({
    ...MESSAGE_KINDS[kind],
    onPress: () => openMessageComposer(transaction, kind),
  });
  const actions = [
    transaction.status === 'closed' && buildAction('review_request'),
    transaction.side === 'seller' && buildAction('activity_report'),
    buildAction('reminder'),
    features.vendors && buildAction('vendor_list'),
  ];
  return (
    <OnlineAddButton
      label="New message"
      renderSheet={(closeSheet) => <ActionSheet title="New message" actions={actions} onClose={closeSheet} />}
    />
  );
}
