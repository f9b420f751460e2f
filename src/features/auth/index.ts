export { InactiveSubscriptionScreen } from './screens/InactiveSubscriptionScreen';
export { SignInScreen } from './screens/SignInScreen';
export { signOut } from './signOut';
