import { useMutation } from '@tanstack/react-query';

import { lookupListing, updateTransaction } from '@/api/generated/api';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Banner, showError, showFailure } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { LISTING_ERROR_MESSAGES } from '@/features/listings';
import { useIsUnsentRecord } from '@/offline/useMutationQueue';

/** Shows when the transaction has an MLS number whose listing was not loaded. */
export function MissingListingBanner({ transaction }: { transaction: TransactionOverview }) {
  const { id, mlsNumber, listingId, updatedAt } = transaction;
  const isUnsent = useIsUnsentRecord(id);
  const saveChange = useSaveChange();
  const retry = useMutation({
    async mutationFn(mlsNumber: string) {
      // The update ignores a failed lookup, so this one reports the cause.
      const listing = await lookupListing({ mlsNumber });
      const update = updateTransaction(id, { mlsNumber, updatedAt });
      if ((await update).listingId) await saveChange(update, 'Filled in from the MLS');
      else showFailure(`MLS ${mlsNumber} is ${listing.address}. Check the number and the address.`);
    },
    onError: (error) => showError(error, LISTING_ERROR_MESSAGES),
  });

  if (mlsNumber === null || listingId !== null || isUnsent) return null;
  return (
    <Banner
      tone="warning"
      title="MLS details not loaded"
      message={`Nothing has been filled in from MLS ${mlsNumber}.`}
      action={{ label: 'Retry', isLoading: retry.isPending, onPress: () => retry.mutate(mlsNumber) }}
    />
  );
}
