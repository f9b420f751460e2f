import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { createComparisonExport, getComparisonExport } from '@/api/generated/api';
import { showError, showFailure } from '@/components/ui';

import { RECEIVED_OFFER_ERROR_MESSAGES } from '../errorMessages';

const POLL_INTERVAL_MS = 700;

/** `startExport` has the server write the PDF, and opens it when it is ready. */
export function useComparisonExport(transactionId: string) {
  const queryClient = useQueryClient();
  const creation = useMutation({
    mutationFn: () => createComparisonExport(transactionId),
    onError: (error) => showError(error, RECEIVED_OFFER_ERROR_MESSAGES),
  });
  const { reset } = creation;
  const exportId = creation.data?.id;
  const { data: result, isError } = useQuery({
    queryKey: ['comparisonExports', exportId],
    queryFn: exportId ? () => getComparisonExport(exportId) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
    meta: { persist: false },
  });

  useEffect(() => {
    if (result?.documentId) {
      reset();
      void queryClient.invalidateQueries();
      router.push(`/documents/${result.documentId}`);
    } else if (isError || result?.pdfStatus === 'failed') {
      reset();
      showFailure('The PDF couldn’t be made. Try again.');
    }
  }, [result, isError, reset, queryClient]);

  return { startExport: () => creation.mutate(), isExporting: creation.isPending || exportId !== undefined };
}
