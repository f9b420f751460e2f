import type { TransactionOverview } from '@/api/generated/api.schemas';
import { OnlineAddButton } from '@/components/OnlineAddButton';

import { UtilitySheet } from './UtilitySheet';

export function AddUtilityButton({ transaction }: { transaction: TransactionOverview }) {
  return (
    <OnlineAddButton
      label="Add utility"
      renderSheet={(closeSheet) => <UtilitySheet transaction={transaction} onClose={closeSheet} />}
    />
  );
}
