import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { applyMutations, type RecordBuilder } from './applyMutations';
import type { MutationQueue } from './mutationQueue';
import { hasUnsentCreate, isUnsent, type Mutations, type QueuedMutation } from './queuedMutation';

export const MutationQueueContext = createContext<MutationQueue | null>(null);

export function useMutationQueue(): MutationQueue {
  const queue = use(MutationQueueContext);
  if (!queue) throw new Error('useMutationQueue was called outside MutationQueueProvider');
  return queue;
}

/** `select` has to return a primitive or a value that the queue already holds. */
export function useQueueSelector<Value>(select: (mutations: Mutations) => Value): Value {
  return useStore(useMutationQueue().store, (state) => select(state.mutations));
}

/** Returns `records`, which a query loaded at `fetchedAt`, with the queued changes applied. New ones come first. */
export function useQueuedRecords<Item extends { id: string }>(
  recordType: QueuedMutation['recordType'],
  records: readonly Item[] | undefined,
  fetchedAt: number,
  buildRecord: RecordBuilder<Item>,
): Item[] | undefined {
  const allMutations = useQueueSelector((mutations) => mutations);
  return useMemo(() => {
    const mutations = allMutations.filter((mutation) => mutation.recordType === recordType);
    const items = applyMutations(records ?? [], fetchedAt, mutations, buildRecord);
    return records === undefined && items.length === 0 ? undefined : items;
  }, [allMutations, recordType, records, fetchedAt, buildRecord]);
}

/** Whether the record exists only on this phone. */
export function useIsUnsentRecord(recordId: string): boolean {
  return useQueueSelector((mutations) => hasUnsentCreate(mutations, recordId));
}

export function useUnsentChangeCount(): number {
  return useQueueSelector((mutations) => mutations.filter(isUnsent).length);
}
