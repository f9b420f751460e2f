export { ListingLookupResult } from './components/ListingLookupResult';
export { MlsNumberField } from './components/MlsNumberField';
export { type ListingLookup, MLS_TIMEOUT_MS, useListingLookup } from './hooks/useListingLookup';
export { formatListingFacts, getListingPhotoPath, LISTING_ERROR_MESSAGES } from './listingDisplay';
export { DocumentRulesScreen } from './screens/DocumentRulesScreen';
export { EditMlsConnectionScreen, NewMlsConnectionScreen } from './screens/MlsConnectionFormScreens';
export { MlsConnectionScreen } from './screens/MlsConnectionScreen';
export { MlsConnectionsScreen } from './screens/MlsConnectionsScreen';
export { MlsMembersScreen } from './screens/MlsMembersScreen';
