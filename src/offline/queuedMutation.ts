import { z } from 'zod';

const stateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('conflict') }),
  z.object({ status: z.literal('rejected'), code: z.string(), fields: z.record(z.string(), z.string()) }),
  // Kept for a while, because cached data and open forms can still hold the record's earlier version.
  z.object({ status: z.literal('synced'), syncedAt: z.number(), updatedAt: z.string().nullable() }),
]);

export const queuedMutationSchema = z.object({
  idempotencyKey: z.string(),
  createdAt: z.number(),
  recordType: z.enum(['transaction', 'deadline']),
  recordId: z.string(),
  /** The mutation waits until the record with this ID has been created. */
  parentId: z.string().optional(),
  operation: z.enum(['create', 'update', 'delete']),
  path: z.string(),
  /** The request body, without `updatedAt`. */
  values: z.record(z.string(), z.unknown()),
  /** The version that an update was based on. With `null`, it applies to the server's current version. */
  baseUpdatedAt: z.string().nullable(),
  /** What the feature needs, beyond `values`, to show a record that the server has not seen. */
  displayValues: z.record(z.string(), z.unknown()).optional(),
  /** The record's name and a description of the change, both shown to the user. */
  title: z.string(),
  summary: z.string(),
  /** The first elements of the query keys to refetch once the server has answered. */
  queryKeyRoots: z.array(z.string()),
  state: stateSchema,
});

export type QueuedMutation = z.infer<typeof queuedMutationSchema>;
export type MutationState = QueuedMutation['state'];
export type MutationInput = Omit<QueuedMutation, 'idempotencyKey' | 'createdAt' | 'state'>;
export type Mutations = readonly QueuedMutation[];

export function isUnsent({ state }: QueuedMutation): boolean {
  return state.status !== 'synced';
}

export function isFailed({ state }: QueuedMutation): boolean {
  return state.status === 'conflict' || state.status === 'rejected';
}

export function listUnsentMutations(mutations: Mutations, recordId: string): QueuedMutation[] {
  return mutations.filter((mutation) => mutation.recordId === recordId && isUnsent(mutation));
}

export function hasUnsentCreate(mutations: Mutations, recordId: string): boolean {
  return listUnsentMutations(mutations, recordId).some(({ operation }) => operation === 'create');
}
