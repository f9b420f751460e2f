export { CommissionsTile } from './components/CommissionsTile';
export { AccountingScreen } from './screens/AccountingScreen';
export { CommissionsScreen } from './screens/CommissionsScreen';
export { useCommissionSync } from './hooks/commissionQueries';
