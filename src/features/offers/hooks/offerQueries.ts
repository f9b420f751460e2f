import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { countOffers, getOffer, listOffers, previewOfferAcceptance } from '@/api/generated/api';
import type { ListOffersParams, OfferAcceptanceInput } from '@/api/generated/api.schemas';
import { useSocketInvalidation } from '@/api/socket';
import { usePagedQuery } from '@/api/usePagedQuery';

import { isPacketPending } from '../offerVersions';

// The socket normally reports a finished packet first. Polling covers a socket that is down.
const PACKET_POLL_INTERVAL_MS = 1000;

export const offerKeys = {
  all: ['offers'],
  counts: ['offers', 'counts'],
  getList: (filter: ListOffersParams) => ['offers', 'list', filter],
  getDetail: (offerId: string) => ['offers', 'detail', offerId],
};

export function useOfferSync(): void {
  useSocketInvalidation('offer:updated', offerKeys.all, ['home']);
}

export function useOffersQuery(filter: ListOffersParams) {
  return usePagedQuery(offerKeys.getList(filter), (cursor) => listOffers({ ...filter, cursor }));
}

export function useOfferCountsQuery() {
  return useQuery({ queryKey: offerKeys.counts, queryFn: () => countOffers() });
}

/** Loads the offer that the route names. */
export function useRouteOfferQuery() {
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  return useQuery({
    queryKey: offerKeys.getDetail(offerId),
    queryFn: () => getOffer(offerId),
    // The writer changes the offer just before it opens this one.
    staleTime: 0,
    refetchInterval: ({ state }) => isPacketPending(state.data) && PACKET_POLL_INTERVAL_MS,
  });
}

export function useAcceptancePreviewQuery(versionId: string, acceptance: OfferAcceptanceInput | null) {
  return useQuery({
    queryKey: ['offer-acceptance-preview', versionId, acceptance],
    queryFn: acceptance ? () => previewOfferAcceptance(versionId, acceptance) : skipToken,
    meta: { persist: false },
    gcTime: 0,
  });
}
