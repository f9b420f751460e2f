import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import { listEarlierContacts, listParties } from '@/api/generated/api';
import { transactionKeys } from '@/api/transactionKeys';

export function getPartiesQueryOptions(transactionId: string) {
  return queryOptions({
    queryKey: transactionKeys.child(transactionId, 'parties'),
    queryFn: async () => (await listParties(transactionId)).items,
  });
}

export function useEarlierContactsQuery(search: string) {
  return useQuery({
    queryKey: [...transactionKeys.all, 'earlier-contacts', search],
    queryFn: async () => (await listEarlierContacts({ search })).items,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
