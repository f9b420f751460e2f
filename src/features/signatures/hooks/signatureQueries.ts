import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getSignatureRequest, getSigningState, listTransactionSignatureRequests } from '@/api/generated/api';
import { useSocketInvalidation } from '@/api/socket';

import type { SubjectReference } from '../navigation';

// While the worker makes a PDF, in case its socket event is missed.
const WORKER_POLL_INTERVAL_MS = 3000;
const UPDATE_EVENT = 'signature:updated';

const signatureKeys = {
  all: ['signatures'] as const,
  subject: (subjectId: string) => ['signatures', 'subject', subjectId] as const,
  request: (requestId: string) => ['signatures', 'request', requestId] as const,
  transaction: (transactionId: string) => ['signatures', 'transaction', transactionId] as const,
};

export function useSigningStateQuery({ subjectType, subjectId }: SubjectReference) {
  useSocketInvalidation(UPDATE_EVENT, signatureKeys.subject(subjectId));
  return useQuery({
    queryKey: signatureKeys.subject(subjectId),
    queryFn: () => getSigningState({ subjectType, subjectId }),
    // Another feature can replace the subject's file at any time.
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data?.latestRequest?.status === 'finalizing' ||
      (data?.subject.file === null && !data.subject.unavailableReason)
        ? WORKER_POLL_INTERVAL_MS
        : false,
  });
}

export function useSignatureRequestQuery(requestId: string) {
  return useQuery({
    queryKey: signatureKeys.request(requestId),
    queryFn: () => getSignatureRequest(requestId),
  });
}

export function useTransactionSignatureRequestsQuery(transactionId: string) {
  // A completed request files a new document.
  useSocketInvalidation(UPDATE_EVENT, signatureKeys.all, ['documents', 'list', transactionId]);
  return useQuery({
    queryKey: signatureKeys.transaction(transactionId),
    queryFn: async () => (await listTransactionSignatureRequests(transactionId)).items,
  });
}

/** Refetches the screen when signing completes, because that changes the signed record too. */
export function useRefetchOnCompletion(isCompleted: boolean): void {
  const queryClient = useQueryClient();
  const wasCompleted = useRef(isCompleted);
  useEffect(() => {
    if (isCompleted && !wasCompleted.current) void queryClient.invalidateQueries();
    wasCompleted.current = isCompleted;
  }, [isCompleted, queryClient]);
}
