export { VendorsTile } from './components/VendorsTile';
export { VendorScreen } from './screens/VendorScreen';
export { VendorsScreen } from './screens/VendorsScreen';
