import { focusManager, onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { sendRequest } from '@/api/client';
import { useLoginStore } from '@/api/login';

import { createMutationQueue, type MutationQueue } from './mutationQueue';
import { MutationQueueContext } from './useMutationQueue';

const RETRY_INTERVAL_MS = 15_000;

function createUserQueue(userId: string, queryClient: QueryClient): MutationQueue {
  return createMutationQueue({
    userId,
    sendRequest,
    canSend: () => onlineManager.isOnline() && useLoginStore.getState().login?.userId === userId,
    onSettled(mutations) {
      for (const root of new Set(mutations.flatMap(({ queryKeyRoots }) => queryKeyRoots))) {
        void queryClient.invalidateQueries({ queryKey: [root] });
      }
    },
  });
}

/** Gives one user their queue, and replays it. Mount it with `key={userId}`, inside their query provider. */
export function MutationQueueProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const queryClient = useQueryClient();
  const [queue] = useState(() => createUserQueue(userId, queryClient));

  useEffect(() => {
    const replay = () => void queue.replay();
    const unsubscribeFromConnection = onlineManager.subscribe(replay);
    const unsubscribeFromFocus = focusManager.subscribe(replay);
    const retryTimer = setInterval(replay, RETRY_INTERVAL_MS);
    replay();
    return () => {
      unsubscribeFromConnection();
      unsubscribeFromFocus();
      clearInterval(retryTimer);
    };
  }, [queue]);

  return <MutationQueueContext value={queue}>{children}</MutationQueueContext>;
}
