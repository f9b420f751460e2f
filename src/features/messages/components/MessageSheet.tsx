import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { cancelClientMessage, retryClientMessage } from '@/api/generated/api';
import type { ClientMessageOverview } from '@/api/generated/api.schemas';
import { FieldError } from '@/components/form';
import { Banner, Button, confirmAction, Sheet } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { useIsOnline } from '@/offline/useIsOnline';

import { MESSAGE_ERRORS, MESSAGE_KINDS } from '../messageDisplay';
import { MessageBody } from './MessageBody';

export function MessageSheet({ message, onClose }: { message: ClientMessageOverview; onClose: () => void }) {
  const isOnline = useIsOnline();
  const saveChange = useSaveChange(onClose);
  const retry = useMutation({
    mutationFn: () => saveChange(retryClientMessage(message.id), 'Sending again'),
  });
  const cancellation = useMutation({
    mutationFn: () => saveChange(cancelClientMessage(message.id), 'Message cancelled'),
  });
  const error = retry.error ?? cancellation.error;

  async function confirmCancellation() {
    const confirmation = {
      title: 'Cancel this message?',
      confirmLabel: 'Don’t send',
      cancelLabel: 'Keep it',
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) cancellation.mutate();
  }

  async function confirmRetry() {
    const isConfirmed =
      !message.isOutcomeUnknown ||
      (await confirmAction({
        title: 'Send it again?',
        message: `${message.partyName} may already have it, and would get it twice.`,
        confirmLabel: 'Send again',
      }));
    if (isConfirmed) retry.mutate();
  }

  return (
    <Sheet
      title={MESSAGE_KINDS[message.kind].label}
      onClose={onClose}
      footer={
        <>
          {error && <FieldError message={getErrorMessage(error, MESSAGE_ERRORS)} />}
          {message.status === 'failed' && message.partyId && (
            <Button
              label="Try again"
              disabled={!isOnline}
              isLoading={retry.isPending}
              onPress={confirmRetry}
            />
          )}
          {message.canCancel && (
            <Button
              variant="destructive"
              label="Cancel message"
              disabled={!isOnline}
              isLoading={cancellation.isPending}
              onPress={confirmCancellation}
            />
          )}
        </>
      }
    >
      {message.failureExplanation && (
        <Banner
          tone="negative"
          title={message.isOutcomeUnknown ? 'May not have been sent' : 'Not sent'}
          message={message.failureExplanation}
        />
      )}
      <MessageBody {...message} />
    </Sheet>
  );
}
