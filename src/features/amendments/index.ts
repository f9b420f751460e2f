export { AmendContractButton, ContractTab } from './components/ContractTab';
export { AmendmentFormScreen } from './screens/AmendmentFormScreen';
export { AmendmentScreen } from './screens/AmendmentScreen';
export { TerminationScreen } from './screens/TerminationScreen';
