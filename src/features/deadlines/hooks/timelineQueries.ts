import { skipToken, useQuery } from '@tanstack/react-query';

import { getTimelineDefaults, getTransaction, previewTimelineMove } from '@/api/generated/api';
import type { ContractDatesInput } from '@/api/generated/api.schemas';

// A form that sets contract dates starts from the server's current values, never from a stored copy.
const UNCACHED_OPTIONS = { gcTime: 0, meta: { persist: false } };

export function useContractSetupQuery(transactionId: string) {
  return useQuery({
    ...UNCACHED_OPTIONS,
    queryKey: ['timeline', transactionId, 'setup'],
    queryFn: async () => {
      const [transaction, defaults] = await Promise.all([
        getTransaction(transactionId),
        getTimelineDefaults(transactionId),
      ]);
      return { transaction, defaults };
    },
  });
}

export function useMovePreviewQuery(transactionId: string, dates: ContractDatesInput | null) {
  return useQuery({
    ...UNCACHED_OPTIONS,
    queryKey: ['timeline', transactionId, 'move-preview', dates],
    queryFn: dates ? () => previewTimelineMove(transactionId, dates) : skipToken,
  });
}
