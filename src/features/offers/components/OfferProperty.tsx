import type { OfferSummary } from '@/api/generated/api.schemas';
import { PropertySummary, Tag } from '@/components/ui';
import { getListingPhotoPath } from '@/features/listings';
import { joinFacts } from '@/lib/text';

import { describeBuyers, getOfferAddress, STATUS_TAGS } from '../offerText';

/** As a header it leaves out the price and status, which the summary card under it has. */
export function OfferProperty({ offer, isHeader = false }: { offer: OfferSummary; isHeader?: boolean }) {
  const { listingId, hasPhoto } = offer;
  return (
    <PropertySummary
      isHeader={isHeader}
      address={getOfferAddress(offer)}
      facts={joinFacts(offer.city, describeBuyers(offer))}
      photoPath={listingId && getListingPhotoPath({ id: listingId, hasPhoto })}
      priceCents={isHeader ? null : offer.priceCents}
      status={!isHeader && <Tag {...STATUS_TAGS[offer.status]} />}
    />
  );
}
