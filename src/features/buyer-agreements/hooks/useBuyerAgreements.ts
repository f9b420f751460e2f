import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getErrorCode } from '@/api/errors';
import {
  cancelBuyerAgreement,
  createBuyerAgreement,
  deleteBuyerAgreement,
  getBuyerAgreement,
  listBuyerAgreements,
  updateBuyerAgreement,
} from '@/api/generated/api';
import type { BuyerAgreement, BuyerAgreementInput } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';

const PDF_POLL_INTERVAL_MS = 1_000;

const buyerAgreementKeys = {
  lists: ['buyer-agreements', 'list'],
  list: (search: string) => ['buyer-agreements', 'list', search],
  detail: (agreementId: string) => ['buyer-agreements', 'detail', agreementId],
};

export function useBuyerAgreementsQuery(search: string) {
  return usePagedQuery(buyerAgreementKeys.list(search), (cursor) => listBuyerAgreements({ search, cursor }), {
    meta: { persist: search === '' },
  });
}

/** Polls until the worker has rendered the PDF. */
export function useBuyerAgreementQuery(agreementId: string) {
  return useQuery({
    queryKey: buyerAgreementKeys.detail(agreementId),
    queryFn: () => getBuyerAgreement(agreementId),
    refetchInterval: ({ state }) =>
      state.data?.file === null && !state.error ? PDF_POLL_INTERVAL_MS : false,
  });
}

function useAgreementMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<BuyerAgreement>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(agreement) {
      queryClient.setQueryData(buyerAgreementKeys.detail(agreement.id), agreement);
      // Offers and signature requests depend on the agreement too.
      void queryClient.invalidateQueries();
    },
  });
}

/** If the response to an earlier attempt was lost, the agreement exists and is updated. */
async function createOrUpdateAgreement(id: string, input: BuyerAgreementInput): Promise<BuyerAgreement> {
  try {
    return await createBuyerAgreement({ ...input, id });
  } catch (error) {
    if (getErrorCode(error) !== 'already_exists') throw error;
    return updateBuyerAgreement(id, input);
  }
}

/** Creates an agreement when `agreementId` is undefined. */
export function useSaveBuyerAgreementMutation(agreementId: string | undefined) {
  const [newAgreementId] = useState(randomUUID);
  return useAgreementMutation((input: BuyerAgreementInput) =>
    agreementId ? updateBuyerAgreement(agreementId, input) : createOrUpdateAgreement(newAgreementId, input),
  );
}

export function useCancelBuyerAgreementMutation(agreementId: string) {
  return useAgreementMutation(() => cancelBuyerAgreement(agreementId));
}

export function useDeleteBuyerAgreementMutation(agreementId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteBuyerAgreement(agreementId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: buyerAgreementKeys.lists }),
  });
}
