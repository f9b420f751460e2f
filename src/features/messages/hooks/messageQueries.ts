import { useQuery } from '@tanstack/react-query';

import {
  getChannelAvailability,
  getOwnReviewLink,
  getShowingLog,
  listClientMessages,
} from '@/api/generated/api';
import type { ClientMessageInputKind } from '@/api/generated/api.schemas';
import { useSocketInvalidation } from '@/api/socket';
import { transactionKeys } from '@/api/transactionKeys';
import { usePagedQuery } from '@/api/usePagedQuery';

export function useMessagesQuery(transactionId: string, kind?: ClientMessageInputKind) {
  const queryKey = [...transactionKeys.child(transactionId, 'messages'), kind ?? 'all'];
  useSocketInvalidation('message:changed', queryKey);
  return usePagedQuery(queryKey, (cursor) => listClientMessages(transactionId, { kind, cursor }));
}

export function useShowingLogQuery(transactionId: string) {
  return useQuery({
    queryKey: transactionKeys.child(transactionId, 'showing-log'),
    queryFn: () => getShowingLog(transactionId),
  });
}

export function useChannelAvailabilityQuery(partyId: string) {
  return useQuery({
    queryKey: ['message-channels', partyId],
    queryFn: () => getChannelAvailability(partyId),
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useReviewLinkQuery() {
  return useQuery({ queryKey: ['review-link'], queryFn: () => getOwnReviewLink() });
}
