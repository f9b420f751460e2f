export { ReceivedOffersTab, RecordOfferButton } from './components/ReceivedOffersTab';
export { AcceptReceivedOfferScreen } from './screens/AcceptReceivedOfferScreen';
export { ComparisonScreen } from './screens/ComparisonScreen';
export { EditReceivedOfferScreen, RecordReceivedOfferScreen } from './screens/ReceivedOfferFormScreen';
export { ReceivedOfferScreen } from './screens/ReceivedOfferScreen';
