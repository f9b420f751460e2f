import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unused results stay, so that they are readable offline. The stored cache has its own size limit.
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A write that the offline queue does not carry fails at once, and is never sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
