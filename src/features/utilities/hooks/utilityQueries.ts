import { queryOptions } from '@tanstack/react-query';

import { listUtilities } from '@/api/generated/api';
import { transactionKeys } from '@/api/transactionKeys';

export function getUtilitiesQueryOptions(transactionId: string) {
  return queryOptions({
    queryKey: transactionKeys.child(transactionId, 'utilities'),
    queryFn: async () => (await listUtilities(transactionId)).items,
  });
}
