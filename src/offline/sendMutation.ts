/** Turns a queued mutation into a request, and its response into the mutation's next state. */
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError, isTransientError } from '@/api/errors';

import type { MutationState, QueuedMutation } from './queuedMutation';

export type RequestSender = (request: AxiosRequestConfig) => Promise<unknown>;

const METHODS = { create: 'POST', update: 'PATCH', delete: 'DELETE' } as const;
// These say nothing about the mutation itself. It is sent again once the user has access.
const LOGIN_ERROR_CODES = ['unauthenticated', 'subscription_inactive'];

const versionedRecordSchema = z.object({ updatedAt: z.string() });

export async function fetchRecordVersion(
  sendRequest: RequestSender,
  { path }: QueuedMutation,
): Promise<string> {
  return versionedRecordSchema.parse(await sendRequest({ method: 'GET', url: path })).updatedAt;
}

export async function sendMutation(
  sendRequest: RequestSender,
  mutation: QueuedMutation,
): Promise<MutationState> {
  const { operation, path, values, baseUpdatedAt, idempotencyKey } = mutation;
  const bodies = { create: values, update: { ...values, updatedAt: baseUpdatedAt }, delete: undefined };
  const response = await sendRequest({
    method: METHODS[operation],
    url: path,
    data: bodies[operation],
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  // Parsing refuses a page that a captive portal returns with status 200.
  return buildSyncedState(operation === 'delete' ? null : versionedRecordSchema.parse(response).updatedAt);
}

/** Returns the state that `error` gives `mutation`, which is `pending` if a later attempt can succeed. */
export function getStateAfterError({ operation }: QueuedMutation, error: unknown): MutationState {
  if (!(error instanceof ApiError) || isTransientError(error)) return { status: 'pending' };
  const { code, fields } = error;
  if (code === 'unexpected_response' || LOGIN_ERROR_CODES.includes(code)) return { status: 'pending' };
  if (code === 'edit_conflict') return { status: 'conflict' };
  // A client-generated ID exists only if an earlier attempt, whose key has expired, created it.
  const isAlreadyApplied =
    (operation === 'create' && code === 'already_exists') || (operation === 'delete' && code === 'not_found');
  return isAlreadyApplied ? buildSyncedState(null) : { status: 'rejected', code, fields };
}

function buildSyncedState(updatedAt: string | null): MutationState {
  return { status: 'synced', syncedAt: Date.now(), updatedAt };
}
