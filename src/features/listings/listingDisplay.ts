import type { ErrorMessages } from '@/api/errors';
import type { Listing, ListingStatus } from '@/api/generated/api.schemas';
import { formatCents } from '@/lib/money';
import { formatCount, joinFacts } from '@/lib/text';

export const LISTING_ERROR_MESSAGES: ErrorMessages = {
  listing_not_found: 'The MLS has no listing with that number.',
  listing_ambiguous: 'More than one listing has that number.',
  mls_not_connected: 'You aren’t linked to an MLS yet. An admin can link you.',
  mls_unavailable: 'The MLS isn’t answering.',
  network: 'The MLS can’t be reached right now.',
};

/** `null` for a status that needs no warning. */
export const LISTING_STATUS_WARNINGS: Record<ListingStatus, string | null> = {
  active: null,
  unknown: null,
  active_under_contract: 'Under contract',
  coming_soon: 'Coming soon',
  pending: 'Pending',
  closed: 'Sold',
  hold: 'On hold',
  withdrawn: 'Withdrawn',
  expired: 'Expired',
  canceled: 'Cancelled',
};

export function getListingPhotoPath(listing: Pick<Listing, 'id' | 'hasPhoto'>): string | null {
  return listing.hasPhoto ? `/listings/${listing.id}/photo` : null;
}

export function formatListingFacts({
  listPriceCents,
  daysOnMarket,
}: Pick<Listing, 'listPriceCents' | 'daysOnMarket'>): string {
  return joinFacts(
    listPriceCents !== null && `Listed at ${formatCents(listPriceCents)}`,
    daysOnMarket !== null && formatCount(daysOnMarket, 'day'),
  );
}
