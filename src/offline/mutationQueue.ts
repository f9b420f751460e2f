/** One user's unsent writes. Each change is stored before it is shown or sent. */
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { ApiError, getErrorCode } from '@/api/errors';
import { createSerialRunner } from '@/lib/serialRunner';

import {
  isFailed,
  listUnsentMutations,
  type MutationInput,
  type Mutations,
  type QueuedMutation,
} from './queuedMutation';
import { loadMutations, saveMutations } from './queueStorage';
import {
  appendMutation,
  discardFailedMutation,
  findNextMutation,
  replaceBaseVersion,
  retryRecordMutations,
  settleMutation,
} from './queueTransitions';
import { fetchRecordVersion, getStateAfterError, type RequestSender, sendMutation } from './sendMutation';

const SUBMIT_TIMEOUT_MS = 3000;

interface MutationQueueOptions {
  userId: string;
  sendRequest: RequestSender;
  /** Checked before each request. */
  canSend: () => boolean;
  /** Called with the mutations that the server answered in one replay. */
  onSettled: (mutations: Mutations) => void;
}

export type SubmitOutcome = 'synced' | 'queued' | 'conflict';
export type MutationQueue = ReturnType<typeof createMutationQueue>;

export function createMutationQueue({ userId, sendRequest, canSend, onSettled }: MutationQueueOptions) {
  const store = createStore<{ mutations: Mutations }>(() => ({ mutations: [] }));
  const runUpdate = createSerialRunner();
  const runReplay = createSerialRunner();
  let isLoaded = false;

  function updateMutations(getNextMutations: (mutations: Mutations) => Mutations): Promise<void> {
    return runUpdate(async () => {
      const currentMutations = isLoaded ? store.getState().mutations : await loadMutations(userId);
      const mutations = getNextMutations(currentMutations);
      if (mutations !== currentMutations) await saveMutations(userId, mutations);
      if (isLoaded || mutations.length > 0) store.setState({ mutations });
      isLoaded = true;
    });
  }

  /** An update without a base version first stores one, so that every attempt sends the same body. */
  async function attemptMutation(mutation: QueuedMutation): Promise<void> {
    if (mutation.operation === 'update' && mutation.baseUpdatedAt === null) {
      const updatedAt = await fetchRecordVersion(sendRequest, mutation);
      await updateMutations((mutations) => replaceBaseVersion(mutations, mutation, updatedAt));
    } else {
      const state = await sendMutation(sendRequest, mutation);
      await updateMutations((mutations) => settleMutation(mutations, mutation, state));
    }
  }

  async function sendPendingMutations(): Promise<void> {
    if (!isLoaded) await updateMutations((mutations) => mutations);
    const skippedRecordIds = new Set<string>();
    const answeredMutations: QueuedMutation[] = [];
    while (canSend()) {
      const mutation = findNextMutation(store.getState().mutations, skippedRecordIds);
      if (!mutation) break;
      try {
        await attemptMutation(mutation);
      } catch (error) {
        if (getErrorCode(error) === 'network') break;
        const state = getStateAfterError(mutation, error);
        if (state.status === 'pending') {
          skippedRecordIds.add(mutation.recordId);
          continue;
        }
        await updateMutations((mutations) => settleMutation(mutations, mutation, state));
      }
      answeredMutations.push(mutation);
    }
    if (answeredMutations.length > 0) onSettled(answeredMutations);
  }

  /** Sends what can be sent, in order. It never rejects: after a storage error, the mutations stay pending. */
  async function replay(): Promise<void> {
    await Promise.allSettled([runReplay(sendPendingMutations)]);
  }

  async function storeMutation(input: MutationInput): Promise<string> {
    const idempotencyKey = randomUUID();
    const mutation: QueuedMutation = {
      ...input,
      idempotencyKey,
      createdAt: Date.now(),
      state: { status: 'pending' },
    };
    await updateMutations((mutations) => appendMutation(mutations, mutation));
    return idempotencyKey;
  }

  /** Resolves once the mutation is stored on the phone. */
  async function enqueue(input: MutationInput): Promise<void> {
    await storeMutation(input);
    void replay();
  }

  /** Like `enqueue`, but waits briefly for the server, so that a form can show a rejection as its error. */
  async function submit(input: MutationInput): Promise<SubmitOutcome> {
    const isCorrection = listUnsentMutations(store.getState().mutations, input.recordId).some(isFailed);
    const idempotencyKey = await storeMutation(input);
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, SUBMIT_TIMEOUT_MS);
      void replay().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    const state = store
      .getState()
      .mutations.find((mutation) => mutation.idempotencyKey === idempotencyKey)?.state;
    if (state?.status === 'rejected') {
      // A correction carries earlier input that the form does not hold, so it stays in the queue.
      if (!isCorrection) await discard(input.recordId);
      throw new ApiError(422, state.code, `path=${input.path} was rejected`, state.fields);
    }
    return state?.status === 'pending' ? 'queued' : (state?.status ?? 'synced');
  }

  async function retry(recordId: string): Promise<void> {
    await updateMutations((mutations) => retryRecordMutations(mutations, recordId, randomUUID()));
    void replay();
  }

  async function discard(recordId: string): Promise<void> {
    await updateMutations((mutations) => discardFailedMutation(mutations, recordId));
    void replay();
  }

  return { store, replay, enqueue, submit, retry, discard };
}
