export { RootLayout, SignedOutLayout } from './components/RootLayout';
export { SignedInLayout } from './components/SignedInLayout';
export { TabsLayout } from './components/TabsLayout';
export { CrashScreen, NotFoundScreen } from './screens/FallbackScreens';
