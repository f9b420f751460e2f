export { AwaitingOffersSection } from './components/AwaitingOffersSection';
export { TransactionOffersSection } from './components/TransactionOffersSection';
export { useOfferSync } from './hooks/offerQueries';
export { AcceptanceScreen } from './screens/AcceptanceScreen';
export { CounterScreen } from './screens/CounterScreen';
export { OfferScreen } from './screens/OfferScreen';
export { OffersScreen } from './screens/OffersScreen';
