import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).default({}),
});

/** A failed request. `status` is `null` and `code` is `network` when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiError(null, 'network', error.message);
  const body = errorBodySchema.safeParse(error.response.data).data;
  return new ApiError(
    error.response.status,
    body?.code ?? 'unexpected_response',
    body?.message ?? error.message,
    body?.fields,
  );
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

/** Whether sending the same request again can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status === 429 || error.status >= 500);
}

export type ErrorMessages = Partial<Record<string, string>>;

const COMMON_MESSAGES: ErrorMessages = {
  network: 'Dormer can’t be reached. Check your connection and try again.',
  not_found: 'This is no longer available.',
  forbidden: 'Your role doesn’t allow this.',
  fresh_sign_in_required: 'Nothing changed. Confirm it’s you to make this change.',
  feature_disabled: 'Your brokerage has turned this off.',
  too_many_requests: 'That was a lot at once. Wait a minute and try again.',
  request_entity_too_large: 'That’s too large to send.',
};

/** Returns the user's text for `error`. `messages` adds or overrides texts by error code. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  const code = getErrorCode(error) ?? '';
  const fieldMessage = error instanceof ApiError ? Object.values(error.fields)[0] : undefined;
  return messages[code] ?? fieldMessage ?? COMMON_MESSAGES[code] ?? 'Something went wrong. Try again.';
}
