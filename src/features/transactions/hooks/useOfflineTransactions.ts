import {
  type FetchQueryOptions,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { getPartiesQueryOptions } from '@/features/contacts';
import { transactionDeadlinesQueryOptions } from '@/features/deadlines';
import { documentsQueryOptions } from '@/features/documents';
import { getChecklistQueryOptions } from '@/features/time-of-sale';
import { getUtilitiesQueryOptions } from '@/features/utilities';
import { useIsOnline } from '@/offline/useIsOnline';

import { isActive } from '../labels';
import { useTransactionPages } from './useTransactionList';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Keeps the member's active transactions and their tabs in the stored cache, so that they open offline. */
export function useOfflineTransactions(): void {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, hasNextPage, isFetching, isError, fetchNextPage } = useTransactionPages(
    user.role === 'admin' ? { ownerId: user.id } : {},
  );
  // The list has active transactions first.
  const hasMoreActive = hasNextPage && data?.every(isActive);

  useEffect(() => {
    if (hasMoreActive && !isFetching && !isError) void fetchNextPage();
  }, [hasMoreActive, isFetching, isError, fetchNextPage]);

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    const activeIds = data?.filter(isActive).map(({ id }) => id) ?? [];
    void prefetchTabs(queryClient, activeIds, controller.signal);
    return () => controller.abort();
  }, [queryClient, data, dataUpdatedAt, isOnline]);
}

/** Goes one transaction at a time, so that the screen's own requests are not kept waiting. */
async function prefetchTabs(
  queryClient: QueryClient,
  transactionIds: string[],
  signal: AbortSignal,
): Promise<void> {
  // By age and not by staleness, since every write invalidates every query.
  async function prefetchIfOld<Data, Key extends QueryKey>(
    options: FetchQueryOptions<Data, Error, Data, Key>,
  ) {
    const fetchedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
    if (Date.now() - fetchedAt > REFRESH_INTERVAL_MS) await queryClient.prefetchQuery(options);
  }

  for (const transactionId of transactionIds) {
    if (signal.aborted) return;
    await Promise.all([
      prefetchIfOld(transactionDeadlinesQueryOptions(transactionId)),
      prefetchIfOld(getPartiesQueryOptions(transactionId)),
      prefetchIfOld(documentsQueryOptions(transactionId)),
      prefetchIfOld(getUtilitiesQueryOptions(transactionId)),
      prefetchIfOld(getChecklistQueryOptions(transactionId)),
    ]);
  }
}
