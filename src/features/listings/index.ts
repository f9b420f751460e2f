export { ListingLookupResult } from './components/ListingLookupResult';
export { MlsNumberField } from './components/MlsNumberField';
export { type ListingLookup, MLS_TIMEOUT_MS, useListingLookup } from './hooks/useListingLookup';
export { formatListingFacts, getListingPhotoPath, LISTING_ERROR_MESSAGES } from './listingDisplay';
