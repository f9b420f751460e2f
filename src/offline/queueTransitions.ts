/**
 * Every change to the queue, as a pure function. A mutation that may have reached the server keeps its
 * idempotency key and body, so that sending it again returns the first response.
 */
import { omit, pick } from 'es-toolkit';

import {
  hasUnsentCreate,
  isFailed,
  isUnsent,
  listUnsentMutations,
  type Mutations,
  type MutationState,
  type QueuedMutation,
} from './queuedMutation';

const MAX_SYNCED_COUNT = 100;

export function appendMutation(mutations: Mutations, mutation: QueuedMutation): Mutations {
  const unsentMutations = listUnsentMutations(mutations, mutation.recordId);
  const failedMutation = unsentMutations.find(isFailed);
  if (failedMutation && mutation.operation === 'delete') {
    const remainingMutations = discardRecordMutations(mutations, mutation.recordId);
    return failedMutation.operation === 'create' ? remainingMutations : [...remainingMutations, mutation];
  }
  if (failedMutation?.state.status === 'rejected' && failedMutation.operation !== 'delete') {
    return mergeCorrection(mutations, failedMutation, mutation);
  }
  return [...mutations, { ...mutation, baseUpdatedAt: resolveBaseVersion(mutations, mutation) }];
}

/** Returns the oldest pending mutation that waits for no other. */
export function findNextMutation(
  mutations: Mutations,
  skippedRecordIds: ReadonlySet<string>,
): QueuedMutation | undefined {
  const blockedRecordIds = new Set(skippedRecordIds);
  for (const mutation of mutations.filter(isUnsent)) {
    const { recordId, parentId } = mutation;
    const isWaitingForParent = parentId !== undefined && hasUnsentCreate(mutations, parentId);
    if (!isFailed(mutation) && !isWaitingForParent && !blockedRecordIds.has(recordId)) return mutation;
    blockedRecordIds.add(recordId);
  }
  return undefined;
}

/** Stores the server's answer to `mutation`. A success passes its version on to the record's later edits. */
export function settleMutation(
  mutations: Mutations,
  mutation: QueuedMutation,
  state: MutationState,
): Mutations {
  const settledMutations = mutations.map((other) =>
    other.idempotencyKey === mutation.idempotencyKey ? { ...other, state } : other,
  );
  if (state.status !== 'synced') return settledMutations;
  return pruneSyncedMutations(replaceBaseVersion(settledMutations, mutation, state.updatedAt));
}

/** Gives `mutation`, and the record's later edits of the same version, the base `updatedAt`. */
export function replaceBaseVersion(
  mutations: Mutations,
  { recordId, baseUpdatedAt }: QueuedMutation,
  updatedAt: string | null,
): Mutations {
  return mutations.map((other) =>
    other.recordId === recordId && isUnsent(other) && other.baseUpdatedAt === baseUpdatedAt
      ? { ...other, baseUpdatedAt: updatedAt }
      : other,
  );
}

/** Sends the record's failed mutation again. After a conflict, its edits replace the server's values. */
export function retryRecordMutations(
  mutations: Mutations,
  recordId: string,
  idempotencyKey: string,
): Mutations {
  const failedMutation = listUnsentMutations(mutations, recordId).find(isFailed);
  const isConflict = failedMutation?.state.status === 'conflict';
  return mutations.map((mutation) => {
    if (mutation.recordId !== recordId || !isUnsent(mutation)) return mutation;
    const rebasedMutation = isConflict ? { ...mutation, baseUpdatedAt: null } : mutation;
    return mutation === failedMutation
      ? { ...rebasedMutation, idempotencyKey, state: { status: 'pending' } }
      : rebasedMutation;
  });
}

/** Removes the record's failed mutation. Without its create, the record's edits and children go too. */
export function discardFailedMutation(mutations: Mutations, recordId: string): Mutations {
  const failedMutation = listUnsentMutations(mutations, recordId).find(isFailed);
  return failedMutation?.operation === 'create'
    ? discardRecordMutations(mutations, recordId)
    : mutations.filter((mutation) => mutation !== failedMutation);
}

function discardRecordMutations(mutations: Mutations, recordId: string): Mutations {
  const isNeverCreated = hasUnsentCreate(mutations, recordId);
  const isDiscarded = (mutation: QueuedMutation) =>
    mutation.recordId === recordId || (isNeverCreated && mutation.parentId === recordId);
  return mutations.filter((mutation) => !isUnsent(mutation) || !isDiscarded(mutation));
}

/**
 * An edit to a rejected record corrects it: the record's unsent values go out as one new request.
 * A create accepts only its own fields, so the others follow it as an update.
 */
function mergeCorrection(
  mutations: Mutations,
  rejected: QueuedMutation,
  correction: QueuedMutation,
): Mutations {
  const unsentMutations = listUnsentMutations(mutations, rejected.recordId);
  const values = [...unsentMutations, correction].reduce<QueuedMutation['values']>(
    (mergedValues, mutation) => ({ ...mergedValues, ...mutation.values }),
    {},
  );
  const isCreate = rejected.operation === 'create';
  const fieldNames = Object.keys(isCreate ? rejected.values : values);
  const replacements: QueuedMutation[] = [
    {
      ...rejected,
      idempotencyKey: correction.idempotencyKey,
      title: correction.title,
      summary: isCreate ? rejected.summary : correction.summary,
      values: pick(values, fieldNames),
      state: { status: 'pending' },
    },
  ];
  const remainingValues = omit(values, fieldNames);
  if (Object.keys(remainingValues).length > 0) {
    const idempotencyKey = `${correction.idempotencyKey}:update`;
    replacements.push({ ...correction, idempotencyKey, values: remainingValues });
  }
  return mutations.flatMap((mutation) => {
    if (mutation === rejected) return replacements;
    return unsentMutations.includes(mutation) ? [] : [mutation];
  });
}

/** Follows this device's own synced edits, so that they never conflict with its next one. */
function resolveBaseVersion(
  mutations: Mutations,
  { recordId, baseUpdatedAt }: QueuedMutation,
): string | null {
  let version = baseUpdatedAt;
  for (const { state, ...earlier } of mutations) {
    if (earlier.recordId === recordId && state.status === 'synced' && earlier.baseUpdatedAt === version) {
      version = state.updatedAt;
    }
  }
  return version;
}

function pruneSyncedMutations(mutations: Mutations): Mutations {
  const expiredMutations = new Set(
    mutations.filter((mutation) => !isUnsent(mutation)).slice(0, -MAX_SYNCED_COUNT),
  );
  return mutations.filter((mutation) => !expiredMutations.has(mutation));
}
