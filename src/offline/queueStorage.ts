/** Stores each user's queue apart from the query cache, so that it outlasts sign-out and app updates. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson } from '@/lib/storedJson';

import { type Mutations, queuedMutationSchema } from './queuedMutation';

const FORMAT_VERSION = 1;

const storedQueueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  mutations: z.array(queuedMutationSchema),
});

function getStorageKey(userId: string): string {
  return `mutation-queue:${userId}`;
}

/** A queue that cannot be parsed is copied to another key, so that the next write does not destroy it. */
export async function loadMutations(userId: string): Promise<Mutations> {
  const text = await AsyncStorage.getItem(getStorageKey(userId));
  const storedQueue = parseStoredJson(storedQueueSchema, text);
  if (text !== null && !storedQueue) await AsyncStorage.setItem(`${getStorageKey(userId)}:unreadable`, text);
  return storedQueue?.mutations ?? [];
}

export async function saveMutations(userId: string, mutations: Mutations): Promise<void> {
  await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify({ version: FORMAT_VERSION, mutations }));
}
