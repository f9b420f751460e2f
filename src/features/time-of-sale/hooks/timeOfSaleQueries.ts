import { queryOptions } from '@tanstack/react-query';

import { listTimeOfSaleItems } from '@/api/generated/api';
import { transactionKeys } from '@/api/transactionKeys';

export const RULES_QUERY_KEY = [...transactionKeys.all, 'time-of-sale-rules'];

export function getChecklistQueryOptions(transactionId: string) {
  return queryOptions({
    queryKey: transactionKeys.child(transactionId, 'time-of-sale'),
    queryFn: async () => (await listTimeOfSaleItems(transactionId)).items,
  });
}
