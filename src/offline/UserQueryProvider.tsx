import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';

import { persistQueryCache, restoreQueryCache } from './queryCacheStorage';

/** Gives one user their own cache, restored from storage. Mount it with `key={userId}`. */
export function UserQueryProvider({ userId, children }: { userId: string; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreQueryCache(queryClient, userId).finally(() => setIsRestored(true));
    return persistQueryCache(queryClient, userId);
  }, [queryClient, userId]);

  return isRestored ? <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> : null;
}
