import { focusManager, onlineManager } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { setApiUrl } from '@/api/client';
import { type DeviceServices, installDevice } from '@/device';
import { refreshRemindersInBackground } from '@/features/deadlines';

/** Each entry point calls this once, before it registers `App`. */
export function configureApp({ apiUrl, device }: { apiUrl: string; device: DeviceServices }): void {
  void SplashScreen.preventAutoHideAsync();
  setApiUrl(apiUrl);
  installDevice(device);
  device.notifications.defineBackgroundRefresh(refreshRemindersInBackground);
  onlineManager.setEventListener(device.subscribeToConnection);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

// Exported, so that Fast Refresh sees new routes.
export function App() {
  return <ExpoRoot context={require.context('./app')} />;
}
