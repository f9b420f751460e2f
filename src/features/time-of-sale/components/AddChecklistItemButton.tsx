import type { TransactionOverview } from '@/api/generated/api.schemas';
import { OnlineAddButton } from '@/components/OnlineAddButton';

import { NewChecklistItemSheet } from './NewChecklistItemSheet';

export function AddChecklistItemButton({ transaction }: { transaction: TransactionOverview }) {
  return (
    <OnlineAddButton
      label="Add item"
      renderSheet={(closeSheet) => <NewChecklistItemSheet transaction={transaction} onClose={closeSheet} />}
    />
  );
}
