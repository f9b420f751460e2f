import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { countTransactions, listTransactions } from '@/api/generated/api';
import type {
  CountTransactionsParams,
  TransactionOverview,
  TransactionOverviewStatus,
} from '@/api/generated/api.schemas';
import { transactionKeys } from '@/api/transactionKeys';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useQueuedRecords } from '@/offline/useMutationQueue';

import { buildQueuedTransaction } from '../queuedTransaction';

export type ListFilter = CountTransactionsParams & { status?: TransactionOverviewStatus };

export function useTransactionPages(filter: ListFilter) {
  return usePagedQuery(transactionKeys.list(filter), (cursor) => listTransactions({ ...filter, cursor }), {
    meta: { persist: !filter.search },
  });
}

export function useTransactionCounts(filter: CountTransactionsParams) {
  return useQuery({
    queryKey: transactionKeys.counts(filter),
    queryFn: () => countTransactions(filter),
    placeholderData: keepPreviousData,
    meta: { persist: !filter.search },
  });
}

/** The server's list with queued changes. Until it loads, as when offline, the saved list is filtered instead. */
export function useTransactionList(filter: ListFilter) {
  const query = useTransactionPages(filter);
  const unfilteredQuery = useTransactionPages({});
  const source = query.data ? query : unfilteredQuery;
  const serverIds = new Set(query.data?.map(({ id }) => id));
  const matches = useQueuedRecords(
    'transaction',
    source.data,
    source.dataUpdatedAt,
    buildQueuedTransaction,
  )?.filter((transaction) => serverIds.has(transaction.id) || matchesFilter(transaction, filter));
  const isUnknown = !query.data && matches?.length === 0 && !query.isPaused;
  return { query, transactions: isUnknown ? undefined : matches };
}

function matchesFilter(
  transaction: TransactionOverview,
  { search = '', status, ownerId, officeId }: ListFilter,
): boolean {
  const propertyText = [transaction.address, transaction.city, transaction.mlsNumber].join(' ').toLowerCase();
  return (
    officeId === undefined &&
    (status ?? transaction.status) === transaction.status &&
    (ownerId ?? transaction.ownerId) === transaction.ownerId &&
    search
      .toLowerCase()
      .split(/\s+/)
      .every((term) => propertyText.includes(term))
  );
}
