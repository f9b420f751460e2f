import { checkOfferMls } from '@/api/generated/api';
import type { OfferDraftMlsCheckStatus } from '@/api/generated/api.schemas';
import { Banner, Card, PropertySummary, showFailure, showSuccess, Text } from '@/components/ui';
import { formatListingFacts, getListingPhotoPath } from '@/features/listings';
import { joinFacts } from '@/lib/text';

import { useWriter } from '../draft/WriterContext';
import { useDraftChange } from '../hooks/useDraftChange';

const UNCHECKED_REASONS: Record<Exclude<OfferDraftMlsCheckStatus, 'checked'>, string> = {
  no_mls_number: 'This offer has no MLS number.',
  not_found: 'The MLS has no listing with this number.',
  not_connected: 'Your account isn’t linked to an MLS. Ask your admin.',
  unavailable: 'The MLS didn’t answer.',
};

/** Renders nothing once the MLS has been read. */
export function MlsBanner() {
  const { id, mlsCheckStatus, mlsNumber, listing } = useWriter().draft;
  const check = useDraftChange(async () => {
    const draft = await checkOfferMls(id, {});
    if (draft.mlsCheckStatus === 'checked') showSuccess('Filled in from the MLS');
    else showFailure(UNCHECKED_REASONS[draft.mlsCheckStatus]);
    return draft;
  });
  if (mlsCheckStatus === 'checked' || listing) return null;
  return (
    <Banner
      tone="warning"
      title="Supplemental documents not checked"
      message={UNCHECKED_REASONS[mlsCheckStatus]}
      action={
        mlsNumber ? { label: 'Retry', onPress: () => check.mutate(), isLoading: check.isPending } : undefined
      }
    />
  );
}

/** The home that the offer is for. */
export function ListingCard() {
  const { listing, mlsNumber, terms } = useWriter().draft;
  return (
    <>
      <MlsBanner />
      {terms.property.address ? (
        <Card style={{ padding: 12 }}>
          <PropertySummary
            address={terms.property.address}
            facts={
              listing ? formatListingFacts(listing) : joinFacts(terms.property.city, terms.property.stateCode)
            }
            photoPath={listing && getListingPhotoPath(listing)}
          >
            {listing && (
              <Text variant="caption" color="positive">
                Filled in from MLS {mlsNumber}
              </Text>
            )}
          </PropertySummary>
        </Card>
      ) : null}
    </>
  );
}
