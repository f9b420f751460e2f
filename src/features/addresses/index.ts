export { AddressField } from './components/AddressField';
export { PostalCodeField, StateField } from './components/LocalityFields';
