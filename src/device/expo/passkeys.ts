import { requireOptionalNativeModule } from 'expo';

import type { DeviceServices } from '../types';

/** Expo Go lacks the native module and importing the package there throws, so it is imported on use. */
export const expoPasskeys: DeviceServices['passkeys'] = {
  isSupported: () =>
    requireOptionalNativeModule<{ isSupported: () => boolean }>('ReactNativePasskeys')?.isSupported() ??
    false,
  create: async (request) => (await import('react-native-passkeys')).create(request),
  get: async (request) => (await import('react-native-passkeys')).get(request),
};
