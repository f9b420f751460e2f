export { OfferWriterScreen } from './screens/OfferWriterScreen';
export { StartOfferScreen } from './screens/StartOfferScreen';
