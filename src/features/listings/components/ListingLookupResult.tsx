import { getErrorMessage, isTransientError } from '@/api/errors';
import { Banner, Card, PropertyCardsSkeleton, PropertySummary, Tag, Text } from '@/components/ui';

import type { ListingLookup } from '../hooks/useListingLookup';
import {
  formatListingFacts,
  getListingPhotoPath,
  LISTING_ERROR_MESSAGES,
  LISTING_STATUS_WARNINGS,
} from '../listingDisplay';

interface ListingLookupResultProps {
  lookup: ListingLookup;
  /** Replaces `lookup.retry`, for a caller that fills a form from the result. */
  onRetry?: () => unknown;
}

export function ListingLookupResult({ lookup, onRetry = lookup.retry }: ListingLookupResultProps) {
  const { listing, isPending, error } = lookup;
  if (isPending) return <PropertyCardsSkeleton cardCount={1} />;
  if (error) {
    return (
      <Banner
        tone="warning"
        title={getErrorMessage(error, LISTING_ERROR_MESSAGES)}
        message="You can enter the details yourself."
        action={isTransientError(error) ? { label: 'Retry', onPress: onRetry } : undefined}
      />
    );
  }
  if (!listing) return null;

  const statusWarning = LISTING_STATUS_WARNINGS[listing.status];
  return (
    <Card>
      <PropertySummary
        address={listing.address ?? 'No address in the MLS'}
        facts={formatListingFacts(listing)}
        photoPath={getListingPhotoPath(listing)}
        status={statusWarning && <Tag label={statusWarning} tone="warning" />}
      >
        <Text variant="caption" color="positive">
          Filled in from MLS {listing.mlsNumber}
        </Text>
      </PropertySummary>
    </Card>
  );
}
