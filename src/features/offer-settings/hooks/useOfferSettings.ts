import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  approvePurchaseAgreement,
  getOfferDefaults,
  getPurchaseAgreement,
  revokePurchaseAgreementApproval,
  saveOfferDefaults,
} from '@/api/generated/api';
import type { OfferDefaults } from '@/api/generated/api.schemas';

const offerSettingsKeys = {
  defaults: (officeId: string) => ['offer-settings', 'defaults', officeId],
  purchaseAgreement: ['offer-settings', 'purchase-agreement'],
};

export function useOfferDefaultsQuery(officeId: string) {
  return useQuery({
    queryKey: offerSettingsKeys.defaults(officeId),
    queryFn: () => getOfferDefaults(officeId),
  });
}

export function useSaveOfferDefaultsMutation(officeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (defaults: OfferDefaults) => saveOfferDefaults(officeId, defaults),
    onSuccess: (defaults) => queryClient.setQueryData(offerSettingsKeys.defaults(officeId), defaults),
  });
}

export function usePurchaseAgreementQuery() {
  return useQuery({ queryKey: offerSettingsKeys.purchaseAgreement, queryFn: () => getPurchaseAgreement() });
}

export function useSetApprovalMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isApproved: boolean) =>
      isApproved ? approvePurchaseAgreement() : revokePurchaseAgreementApproval(),
    // An offer's review says whether it will come out as a summary.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
