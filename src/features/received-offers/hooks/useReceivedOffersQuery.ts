import { useQuery } from '@tanstack/react-query';

import { getReceivedOfferOverview } from '@/api/generated/api';
import { useSocketInvalidation } from '@/api/socket';

const receivedOfferKeys = {
  overview: (transactionId: string) => ['transactions', 'receivedOffers', transactionId] as const,
};

export function useReceivedOffersQuery(transactionId: string) {
  const queryKey = receivedOfferKeys.overview(transactionId);
  useSocketInvalidation('contract:changed', queryKey);
  return useQuery({ queryKey, queryFn: () => getReceivedOfferOverview(transactionId) });
}
