import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Sheet } from '@/components/ui';
import { openMessageComposer } from '@/features/messages';
import { TransactionPicker } from '@/features/transactions';

export function ShareVendorsSheet({ vendorIds, onClose }: { vendorIds: string[]; onClose: () => void }) {
  function shareWith(transaction: TransactionOverview) {
    onClose();
    openMessageComposer(transaction, 'vendor_list', vendorIds);
  }

  return (
    <Sheet title="Which transaction?" onClose={onClose}>
      <TransactionPicker
        emptyMessage="Create a transaction and add your client to it first."
        onSelect={shareWith}
      />
    </Sheet>
  );
}
