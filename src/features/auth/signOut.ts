import { Image } from 'expo-image';

import { endLoginSession } from '@/api/generated/api';
import { clearLogin, useLoginStore } from '@/api/login';
import { getDevice } from '@/device';
import { clearStoredQueryCache } from '@/offline/queryCacheStorage';

/** Removes the login and cached data from the phone, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const { login } = useLoginStore.getState();
  await clearLogin();
  getDevice().files.clearDownloads();
  await Promise.allSettled([
    clearStoredQueryCache(),
    Image.clearDiskCache(),
    getDevice().notifications.replaceScheduled([]),
    login && endLoginSession({ refreshToken: login.refreshToken }),
  ]);
}
