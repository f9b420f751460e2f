export { AddUtilityButton } from './components/AddUtilityButton';
export { UtilitiesTab } from './components/UtilitiesTab';
export { getUtilitiesQueryOptions } from './hooks/utilityQueries';
