export { AddChecklistItemButton } from './components/AddChecklistItemButton';
export { TimeOfSaleTab } from './components/TimeOfSaleTab';
export { getChecklistQueryOptions } from './hooks/timeOfSaleQueries';
export { TimeOfSaleRulesScreen } from './screens/TimeOfSaleRulesScreen';
