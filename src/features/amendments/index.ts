export { ContractRow } from './components/ContractRow';
export { AmendmentFormScreen } from './screens/AmendmentFormScreen';
export { AmendmentScreen } from './screens/AmendmentScreen';
export { ContractScreen } from './screens/ContractScreen';
export { TerminationScreen } from './screens/TerminationScreen';
