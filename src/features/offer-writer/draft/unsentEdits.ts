/** Edits that the server has not confirmed. They are stored per user, apart from the query cache. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { OfferTerms } from '@/api/generated/api.schemas';
import { parseStoredJson } from '@/lib/storedJson';

// Only the difference between the two is used, so terms that a later release adds need no migration.
const termsSchema = z.custom<OfferTerms>((value) => typeof value === 'object' && value !== null);
const unsentEditsSchema = z.object({
  formatVersion: z.literal(1),
  baseTerms: termsSchema,
  terms: termsSchema,
});

export type UnsentEdits = Omit<z.infer<typeof unsentEditsSchema>, 'formatVersion'>;

function getStorageKey(userId: string, offerId: string): string {
  return `offer-draft:${userId}:${offerId}`;
}

export async function readUnsentEdits(userId: string, offerId: string): Promise<UnsentEdits | null> {
  return parseStoredJson(unsentEditsSchema, await AsyncStorage.getItem(getStorageKey(userId, offerId)));
}

export function writeUnsentEdits(userId: string, offerId: string, edits: UnsentEdits | null): Promise<void> {
  const key = getStorageKey(userId, offerId);
  return edits
    ? AsyncStorage.setItem(key, JSON.stringify({ formatVersion: 1, ...edits }))
    : AsyncStorage.removeItem(key);
}
