export { OfferDefaultsScreen } from './screens/OfferDefaultsScreen';
export { PurchaseAgreementScreen } from './screens/PurchaseAgreementScreen';
