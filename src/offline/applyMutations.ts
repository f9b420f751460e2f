import { isFailed, type Mutations, type QueuedMutation } from './queuedMutation';

/** Builds the row of a queued create, or returns `null` if it does not belong in this list. */
export type RecordBuilder<Item> = (mutation: QueuedMutation) => Item | null;

/**
 * Returns `records`, which were fetched at `fetchedAt`, as they will be once `mutations` are applied.
 * A failed edit leaves the server's values; a failed create keeps its row.
 */
export function applyMutations<Item extends { id: string }>(
  records: readonly Item[],
  fetchedAt: number,
  mutations: Mutations,
  buildRecord: RecordBuilder<Item>,
): Item[] {
  let items = [...records];
  for (const mutation of mutations) {
    const { state, operation, recordId, values } = mutation;
    if (state.status === 'synced' && state.syncedAt <= fetchedAt) continue;
    if (operation === 'create') {
      const item = items.some(({ id }) => id === recordId) ? null : buildRecord(mutation);
      if (item) items = [item, ...items];
    } else if (isFailed(mutation)) {
      continue;
    } else if (operation === 'update') {
      items = items.map((item) => (item.id === recordId ? { ...item, ...values } : item));
    } else {
      items = items.filter(({ id }) => id !== recordId);
    }
  }
  return items;
}
