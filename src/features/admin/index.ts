export { AdminSettingsScreen } from './screens/AdminSettingsScreen';
