import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '@/api/queryClient';

import { persistQueryCache, restoreQueryCache } from './queryCacheStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function storeQueries(fillCache: (queryClient: QueryClient) => unknown) {
  const queryClient = createQueryClient();
  const stopPersisting = persistQueryCache(queryClient, 'user-1');
  await fillCache(queryClient);
  await jest.runAllTimersAsync();
  stopPersisting();
}

async function restoreQueries(userId = 'user-1') {
  const queryClient = createQueryClient();
  await restoreQueryCache(queryClient, userId);
  return queryClient;
}

it('restores a result after a restart', async () => {
  await storeQueries((queryClient) => queryClient.setQueryData(['transactions'], ['905 Alder Court']));

  expect((await restoreQueries()).getQueryData(['transactions'])).toEqual(['905 Alder Court']);
});

it('deletes the results of another user', async () => {
  await storeQueries((queryClient) => queryClient.setQueryData(['transactions'], ['905 Alder Court']));

  await restoreQueries('user-2');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('does not store a query that opts out', async () => {
  await storeQueries((queryClient) =>
    queryClient.fetchQuery({ queryKey: ['secret'], queryFn: () => 'key', meta: { persist: false } }),
  );

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('drops the oldest results past 3 MB, but never the member', async () => {
  await storeQueries((queryClient) => {
    queryClient.setQueryData(['me'], 'Maya', { updatedAt: 1 });
    for (let index = 2; index < 12; index++)
      queryClient.setQueryData([index], 'x'.repeat(450_000), { updatedAt: index });
  });

  const restoredKeys = (await restoreQueries())
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);

  expect(restoredKeys).toEqual(['me', 11, 10, 9, 8, 7, 6]);
});
