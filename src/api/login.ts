/** The signed-in user's tokens: in memory for requests, and in the secure store for the next start. */
import { z } from 'zod';
import { create } from 'zustand';

import { getDevice } from '@/device';
import { parseStoredJson } from '@/lib/storedJson';

const STORAGE_KEY = 'login.v1';

const loginSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });

export type Login = z.infer<typeof loginSchema>;

interface LoginState {
  isRestored: boolean;
  login: Login | null;
  isSubscriptionInactive: boolean;
}

export const useLoginStore = create<LoginState>(() => ({
  isRestored: false,
  login: null,
  isSubscriptionInactive: false,
}));

export async function restoreLogin(): Promise<void> {
  if (useLoginStore.getState().isRestored) return;
  // An unreadable keystore entry leads to sign-in. A rejection would keep the splash screen up.
  const text = await getDevice()
    .secureStore.getItem(STORAGE_KEY)
    .catch(() => null);
  useLoginStore.setState({ isRestored: true, login: parseStoredJson(loginSchema, text) });
}

/** Stores first: using a refresh token that a restart would lose makes the stored one look stolen. */
export async function saveLogin({ userId, accessToken, refreshToken }: Login): Promise<void> {
  const login = { userId, accessToken, refreshToken };
  await getDevice().secureStore.setItem(STORAGE_KEY, JSON.stringify(login));
  useLoginStore.setState({ login });
}

export async function clearLogin(): Promise<void> {
  useLoginStore.setState({ login: null, isSubscriptionInactive: false });
  await getDevice().secureStore.removeItem(STORAGE_KEY);
}
