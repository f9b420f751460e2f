import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';

import { getDeadline, listAgendaDeadlines, listTransactionDeadlines } from '@/api/generated/api';
import type { Deadline, TransactionOverview } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';
import type { QueuedMutation } from '@/offline/queuedMutation';
import { useIsUnsentRecord, useQueuedRecords } from '@/offline/useMutationQueue';

import { isOpenDeadline, sortDeadlines } from '../deadlineText';

export type DeadlineTransaction = Pick<TransactionOverview, 'id' | 'address' | 'timezone' | 'status'>;

export const deadlineKeys = {
  all: ['deadlines'],
  agenda: ['deadlines', 'agenda'],
  reminders: ['deadlines', 'reminders'],
  detail: (deadlineId: string) => ['deadlines', 'detail', deadlineId],
  transaction: (transactionId: string) => ['deadlines', 'transaction', transactionId],
} as const;

/** The first elements of every query key whose data includes deadlines. */
export const DEADLINE_QUERY_KEY_ROOTS = ['deadlines', 'home', 'transactions'];

const NO_DEADLINES: Deadline[] = [];

const queuedDeadlineSchema = z.object({
  transactionId: z.string(),
  address: z.string(),
  timezone: z.string(),
  title: z.string(),
  dueAt: z.string(),
  remindDaysBefore: z.number(),
});

function buildQueuedDeadline({ recordId, values, displayValues }: QueuedMutation): Deadline | null {
  const queuedValues = queuedDeadlineSchema.safeParse({ ...displayValues, ...values }).data;
  if (!queuedValues) return null;
  return {
    ...queuedValues,
    id: recordId,
    deadlineType: 'other',
    done: false,
    doneAt: null,
    cancelled: false,
    anchor: null,
    dayCount: 0,
    dayUnit: 'calendar',
    documentName: null,
    documentReceivedOn: null,
    explanation: null,
    manuallyEdited: false,
    updatedAt: '',
  };
}

function useQueuedDeadlines(deadlines: readonly Deadline[] | undefined, fetchedAt: number) {
  return useQueuedRecords('deadline', deadlines, fetchedAt, buildQueuedDeadline);
}

/** Applies the queued changes to a list of open deadlines from any transactions. */
export function useOpenDeadlines(deadlines: readonly Deadline[] | undefined, fetchedAt: number) {
  const queuedDeadlines = useQueuedDeadlines(deadlines, fetchedAt);
  return useMemo(
    () => deadlines && queuedDeadlines && sortDeadlines(queuedDeadlines.filter(isOpenDeadline)),
    [deadlines, queuedDeadlines],
  );
}

export function transactionDeadlinesQueryOptions(transactionId: string) {
  return queryOptions({
    queryKey: deadlineKeys.transaction(transactionId),
    queryFn: async () => (await listTransactionDeadlines(transactionId)).items,
  });
}

/** `data` is in due order, with the queued changes applied. It includes done and cancelled deadlines. */
export function useTransactionDeadlines({ id }: Pick<DeadlineTransaction, 'id'>) {
  const isUnsent = useIsUnsentRecord(id);
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery({
    ...transactionDeadlinesQueryOptions(id),
    enabled: !isUnsent,
  });
  const storedDeadlines = isUnsent ? NO_DEADLINES : data;
  const queuedDeadlines = useQueuedDeadlines(storedDeadlines, dataUpdatedAt);
  const deadlines = useMemo(() => {
    const ownDeadlines = queuedDeadlines?.filter(({ transactionId }) => transactionId === id) ?? [];
    return storedDeadlines || ownDeadlines.length > 0 ? sortDeadlines(ownDeadlines) : undefined;
  }, [storedDeadlines, queuedDeadlines, id]);
  return { data: deadlines, isPartial: storedDeadlines === undefined, error, fetchStatus, refetch };
}

export function useAgenda() {
  const query = usePagedQuery(deadlineKeys.agenda, (cursor) => listAgendaDeadlines({ cursor }));
  return { query, deadlines: useOpenDeadlines(query.data, query.dataUpdatedAt) };
}

export function useDeadline(deadlineId: string) {
  const isUnsent = useIsUnsentRecord(deadlineId);
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useQuery({
    queryKey: deadlineKeys.detail(deadlineId),
    queryFn: () => getDeadline(deadlineId),
    enabled: !isUnsent,
    staleTime: 0,
  });
  const storedDeadlines = useMemo(() => data && [data], [data]);
  const deadline = useQueuedDeadlines(storedDeadlines, dataUpdatedAt)?.find(({ id }) => id === deadlineId);
  return { data: deadline, error, fetchStatus, refetch };
}

/** Opens a listed deadline from the row's own data, so that it shows at once and offline. */
export function useDeadlineNavigation(): (deadline: Deadline) => void {
  const queryClient = useQueryClient();
  return (deadline) => {
    queryClient.setQueryData(deadlineKeys.detail(deadline.id), deadline);
    router.push(`/deadlines/${deadline.id}`);
  };
}
