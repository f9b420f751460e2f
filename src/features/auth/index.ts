export { NewPasswordField, newPasswordSchema } from './components/PasswordFields';
export { SIGN_IN_ERROR_MESSAGES } from './errorMessages';
export { useFreshSignIn } from './hooks/useFreshSignIn';
export { createPasskey } from './passkeys';
export { AccountLinkScreen } from './screens/AccountLinkScreen';
export { InactiveSubscriptionScreen } from './screens/InactiveSubscriptionScreen';
export { SignInScreen } from './screens/SignInScreen';
export { signOut } from './signOut';
export { redirectSystemPath, visitIdentityProvider } from './sso';
