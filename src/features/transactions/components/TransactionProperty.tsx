import { useCurrentUser } from '@/api/currentUser';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { PropertySummary, Tag } from '@/components/ui';
import { getListingPhotoPath } from '@/features/listings';
import { SyncStatusTag } from '@/features/sync';
import { joinFacts } from '@/lib/text';

import { getStatusTag, SIDE_LABELS } from '../labels';

interface TransactionPropertyProps {
  transaction: TransactionOverview;
  /** For the top of a detail screen, where the home's facts replace the side. */
  isHeader?: boolean;
}

export function TransactionProperty({ transaction, isHeader }: TransactionPropertyProps) {
  const user = useCurrentUser();
  const { city, bedroomCount, bathroomCount, yearBuilt, listingId, hasPhoto } = transaction;
  const homeFacts = joinFacts(
    bedroomCount !== null && `${bedroomCount} bd`,
    bathroomCount !== null && `${bathroomCount} ba`,
    yearBuilt !== null && `Built ${yearBuilt}`,
  );
  return (
    <PropertySummary
      isHeader={isHeader}
      address={transaction.address}
      facts={joinFacts(
        city,
        isHeader && homeFacts ? homeFacts : SIDE_LABELS[transaction.side],
        transaction.ownerId !== user.id && transaction.ownerName,
      )}
      photoPath={listingId && getListingPhotoPath({ id: listingId, hasPhoto })}
      priceCents={transaction.priceCents}
      status={
        <SyncStatusTag recordId={transaction.id}>
          <Tag {...getStatusTag(transaction)} />
        </SyncStatusTag>
      }
    />
  );
}
