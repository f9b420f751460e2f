import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  attachOfferVersion,
  changeTransactionStatus,
  deleteOffer,
  endOffer,
  markOfferVersionSent,
} from '@/api/generated/api';
import type { OfferDetail, OfferSummary } from '@/api/generated/api.schemas';
import { confirmAction, navigateBack, showError, showSuccess } from '@/components/ui';
import type { Confirmation } from '@/device';

import { getOfferAddress, OFFER_ERROR_MESSAGES } from '../offerText';
import { offerKeys } from './offerQueries';

/** Returns a function that shows the changed offer at once, and refetches whatever else it touched. */
export function useOfferUpdate(): (offer: OfferDetail) => void {
  const queryClient = useQueryClient();
  return (offer) => {
    void queryClient.invalidateQueries();
    queryClient.setQueryData(offerKeys.getDetail(offer.id), offer);
  };
}

interface OfferAction {
  confirmation?: Confirmation;
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** The actions that take no form. */
export function useOfferActions() {
  const queryClient = useQueryClient();
  const updateOffer = useOfferUpdate();
  const { mutate: runAction, isPending } = useMutation({
    async mutationFn({ confirmation, sendRequest, successMessage }: OfferAction) {
      if (confirmation && !(await confirmAction(confirmation))) return;
      await sendRequest();
      showSuccess(successMessage);
    },
    onError: (error) => showError(error, OFFER_ERROR_MESSAGES),
  });

  return {
    isPending,
    attachVersion: (versionId: string) =>
      runAction({
        sendRequest: () => attachOfferVersion(versionId).then(updateOffer),
        successMessage: 'Attached to the transaction',
      }),
    markVersionSent: (versionId: string) =>
      runAction({
        confirmation: {
          title: 'Mark this version as sent?',
          message: 'Use this if you gave it to the listing agent some other way.',
          confirmLabel: 'Mark as sent',
        },
        sendRequest: () => markOfferVersionSent(versionId).then(updateOffer),
        successMessage: 'Marked as sent',
      }),
    recordRejection: (offer: OfferSummary) =>
      runAction({
        confirmation: { title: 'Record that the seller said no?', confirmLabel: 'Record' },
        sendRequest: () => endOffer(offer.id, { outcome: 'rejected' }).then(updateOffer),
        successMessage: 'Recorded as rejected',
      }),
    withdrawOffer: (offer: OfferSummary) =>
      runAction({
        confirmation: {
          title: `Withdraw the offer on ${getOfferAddress(offer)}?`,
          message: 'Dormer doesn’t tell the listing agent. Give them written notice yourself.',
          confirmLabel: 'Withdraw',
          isDestructive: true,
        },
        sendRequest: () => endOffer(offer.id, { outcome: 'withdrawn' }).then(updateOffer),
        successMessage: 'Offer withdrawn',
      }),
    cancelTransaction: (transactionId: string) =>
      runAction({
        confirmation: {
          title: 'Cancel this transaction?',
          message: 'Its documents and history are kept.',
          confirmLabel: 'Cancel transaction',
          cancelLabel: 'Keep it',
          isDestructive: true,
        },
        async sendRequest() {
          await changeTransactionStatus(transactionId, { status: 'cancelled' });
          await queryClient.invalidateQueries();
        },
        successMessage: 'Transaction cancelled',
      }),
    deleteDraft: (offer: OfferSummary) =>
      runAction({
        confirmation: {
          title: 'Delete this offer?',
          message: 'This can’t be undone.',
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        async sendRequest() {
          await deleteOffer(offer.id);
          navigateBack();
          void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !queryKey.includes(offer.id) });
        },
        successMessage: 'Offer deleted',
      }),
  };
}
