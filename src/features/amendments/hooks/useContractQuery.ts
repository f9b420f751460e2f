import { useQuery } from '@tanstack/react-query';

import { getContractOverview } from '@/api/generated/api';
import type { ContractOverview } from '@/api/generated/api.schemas';
import { useSocketInvalidation } from '@/api/socket';

const PDF_POLL_INTERVAL_MS = 1500;

const contractKeys = {
  overview: (transactionId: string) => ['transactions', 'contract', transactionId] as const,
};

function hasPendingPdf(overview: ContractOverview | undefined): boolean {
  return overview?.amendments.some((amendment) => amendment.pdfStatus === 'pending') ?? false;
}

export function useContractQuery(transactionId: string) {
  // A last signature changes the transaction's price and dates too.
  useSocketInvalidation('contract:changed', ['transactions']);
  return useQuery({
    queryKey: contractKeys.overview(transactionId),
    queryFn: () => getContractOverview(transactionId),
    refetchInterval: ({ state }) => hasPendingPdf(state.data) && PDF_POLL_INTERVAL_MS,
  });
}
