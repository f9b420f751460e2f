import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ErrorMessages } from '@/api/errors';
import { acceptShowing, cancelShowing, declineShowing, setShowingPause } from '@/api/generated/api';
import type { Showing } from '@/api/generated/api.schemas';
import { confirmAction, showError, showSuccess } from '@/components/ui';

import { showingKeys } from './showingQueries';

export const SHOWING_ERROR_MESSAGES: ErrorMessages = {
  already_taken: 'Already taken. A colleague accepted first.',
  showing_overlap: 'You already have a showing at that time.',
  showing_closed: 'This request is no longer open.',
  showing_not_started: 'You can add feedback once the showing has started.',
  fee_changed: 'Your office just changed its price. Check it and send again.',
  network: 'Showings need a connection. Nothing was sent.',
};

/** Stores the returned showing. A refusal also refetches, because it means that the screen is out of date. */
export function useShowingMutation<Input = void>(sendRequest: (input: Input) => Promise<Showing>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (showing) => queryClient.setQueryData(showingKeys.getDetail(showing.id), showing),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

function showShowingError(error: unknown): void {
  showError(error, SHOWING_ERROR_MESSAGES);
}

export function useInvitationReply(showingId: string, onAccepted?: () => void) {
  const acceptance = useShowingMutation(() => acceptShowing(showingId));
  const refusal = useShowingMutation(() => declineShowing(showingId));

  // `mutateAsync`, because a refetch can unmount the caller before the callbacks of `mutate` run.
  function accept() {
    return acceptance.mutateAsync().then(() => {
      showSuccess('Accepted. The showing is yours.');
      onAccepted?.();
    }, showShowingError);
  }

  function decline() {
    return refusal.mutateAsync().then(() => showSuccess('Declined'), showShowingError);
  }

  return { accept, decline, isAccepting: acceptance.isPending, isDeclining: refusal.isPending };
}

export function useShowingCancellation(showing: Showing) {
  const cancellation = useShowingMutation(() => cancelShowing(showing.id));

  async function cancel() {
    const isRequester = showing.role === 'requester';
    const isConfirmed = await confirmAction({
      title: isRequester ? 'Cancel this request?' : 'Give up this showing?',
      message: isRequester
        ? `${showing.assignee ? `We’ll tell ${showing.assignee.name}. ` : ''}You won’t owe a fee.`
        : `We’ll tell ${showing.requester.name} and ask other agents.`,
      confirmLabel: isRequester ? 'Cancel request' : 'Give it up',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancellation
      .mutateAsync()
      .then(
        () => showSuccess(isRequester ? 'Request cancelled' : 'You’re off this showing'),
        showShowingError,
      );
  }

  return { cancel, isCancelling: cancellation.isPending };
}

export function usePauseMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isPaused: boolean) => setShowingPause({ isPaused }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: showingKeys.overview }),
    onError: showShowingError,
  });
}
