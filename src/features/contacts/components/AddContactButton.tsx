import type { TransactionOverview } from '@/api/generated/api.schemas';
import { OnlineAddButton } from '@/components/OnlineAddButton';

import { ContactSheet } from './ContactSheet';

export function AddContactButton({ transaction }: { transaction: TransactionOverview }) {
  return (
    <OnlineAddButton
      label="Add contact"
      renderSheet={(closeSheet) => <ContactSheet transaction={transaction} onClose={closeSheet} />}
    />
  );
}
