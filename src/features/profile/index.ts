export { AuthenticatorScreen } from './screens/AuthenticatorScreen';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { DevicesScreen } from './screens/DevicesScreen';
export { EmergencyContactScreen } from './screens/EmergencyContactScreen';
export { ProfileDetailsScreen } from './screens/ProfileDetailsScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { RecoveryCodesScreen } from './screens/RecoveryCodesScreen';
export { SecurityScreen } from './screens/SecurityScreen';
