/**
 * Stores query results for offline reading: one row per query, under a total size limit, so that the
 * cache never crowds out unsent changes. A query with `meta: { persist: false }` is not stored.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { z } from 'zod';

import { currentUserQueryOptions } from '@/api/currentUser';
import { parseStoredJson } from '@/lib/storedJson';

const KEY_PREFIX = 'query-cache:';
const MAX_CACHE_LENGTH = 3_000_000;
const MAX_ROW_LENGTH = 500_000;
const WRITE_DELAY_MS = 500;

const rowSchema = z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() });

/** Another app version may expect other response shapes, so it does not read these rows. */
function getKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}${Constants.expoConfig?.version ?? ''}:${userId}:`;
}

async function listCacheKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function clearStoredQueryCache(): Promise<void> {
  await AsyncStorage.multiRemove(await listCacheKeys());
}

/** Loads the user's rows into `queryClient` as stale data, and deletes everyone else's. */
export async function restoreQueryCache(queryClient: QueryClient, userId: string): Promise<void> {
  const keys = await listCacheKeys();
  const isOwnKey = (key: string) => key.startsWith(getKeyPrefix(userId));
  await AsyncStorage.multiRemove(keys.filter((key) => !isOwnKey(key)));
  for (const [, text] of await AsyncStorage.multiGet(keys.filter(isOwnKey))) {
    const row = parseStoredJson(rowSchema, text);
    if (row) queryClient.setQueryData(row.queryKey, row.data, { updatedAt: row.updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Writes each later change to storage. Returns a function that stops. */
export function persistQueryCache(queryClient: QueryClient, userId: string): () => void {
  const storedRows = new Map<string, { data: unknown; length: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writeChanges() {
    timer = undefined;
    const changedRows: [string, string][] = [];
    const retainedKeys = new Set<string>();
    let totalLength = 0;
    for (const { queryKey, queryHash, state } of listQueriesByPriority(queryClient)) {
      const key = getKeyPrefix(userId) + queryHash;
      const storedRow = storedRows.get(key);
      const isChanged = storedRow?.data !== state.data;
      const text = isChanged
        ? JSON.stringify({ queryKey, data: state.data, updatedAt: state.dataUpdatedAt })
        : null;
      const length = text?.length ?? storedRow?.length ?? 0;
      if (length > MAX_ROW_LENGTH || totalLength + length > MAX_CACHE_LENGTH) continue;
      totalLength += length;
      retainedKeys.add(key);
      storedRows.set(key, { data: state.data, length });
      if (text !== null) changedRows.push([key, text]);
    }
    const evictedKeys = [...storedRows.keys()].filter((key) => !retainedKeys.has(key));
    for (const key of evictedKeys) storedRows.delete(key);
    await AsyncStorage.multiRemove(evictedKeys);
    if (changedRows.length > 0) await AsyncStorage.multiSet(changedRows);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed')
      timer ??= setTimeout(() => void writeChanges(), WRITE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** The member comes first, since no screen opens without it; then the most recently loaded. */
function listQueriesByPriority(queryClient: QueryClient): Query[] {
  const getPriority = ({ queryKey, state }: Query) =>
    queryKey[0] === currentUserQueryOptions.queryKey[0] ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state, meta }) => state.data !== undefined && meta?.persist !== false })
    .sort((first, second) => getPriority(second) - getPriority(first));
}
