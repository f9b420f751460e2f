import { type InfiniteData, type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import { getTransaction } from '@/api/generated/api';
import type { TransactionOverview, TransactionOverviewPage } from '@/api/generated/api.schemas';
import { transactionKeys } from '@/api/transactionKeys';
import type { QueryState } from '@/components/ui';
import { useIsUnsentRecord, useQueuedRecords } from '@/offline/useMutationQueue';

import { buildQueuedTransaction } from '../queuedTransaction';

interface CachedTransaction {
  data: TransactionOverview | undefined;
  dataUpdatedAt: number;
}

/** The newest copy on the phone, from its own query or any list, with queued changes applied. */
export function useTransaction(transactionId: string): QueryState<TransactionOverview> {
  const queryClient = useQueryClient();
  const isUnsent = useIsUnsentRecord(transactionId);
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery({
    queryKey: transactionKeys.detail(transactionId),
    queryFn: () => getTransaction(transactionId),
    enabled: !isUnsent,
  });
  const newest = listCachedCopies(queryClient, transactionId).reduce(
    (first, second) => (second.dataUpdatedAt > first.dataUpdatedAt ? second : first),
    { data, dataUpdatedAt },
  );
  const records = newest.data ? [newest.data] : [];
  const transactions = useQueuedRecords('transaction', records, newest.dataUpdatedAt, buildQueuedTransaction);
  return { data: transactions?.find(({ id }) => id === transactionId), error, fetchStatus, refetch };
}

function listCachedCopies(queryClient: QueryClient, transactionId: string): CachedTransaction[] {
  return queryClient
    .getQueriesData<InfiniteData<TransactionOverviewPage>>({ queryKey: transactionKeys.list({}) })
    .map(([queryKey, list]) => ({
      data: list?.pages.flatMap(({ items }) => items).find(({ id }) => id === transactionId),
      dataUpdatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .filter(({ data }) => data !== undefined);
}
