export { OfficeScreen } from './screens/OfficeScreen';
