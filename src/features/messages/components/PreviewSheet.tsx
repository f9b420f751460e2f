import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errors';
import type { MessagePreview } from '@/api/generated/api.schemas';
import { FieldError } from '@/components/form';
import { Banner, Button, Sheet } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { useIsOnline } from '@/offline/useIsOnline';

import { MESSAGE_ERRORS } from '../messageDisplay';
import { MessageBody } from './MessageBody';

interface PreviewSheetProps {
  preview: MessagePreview;
  onSend: () => Promise<unknown>;
  onClose: () => void;
}

export function PreviewSheet({ preview, onSend, onClose }: PreviewSheetProps) {
  const { office } = useCurrentUser();
  const isOnline = useIsOnline();
  const send = useMutation({ mutationFn: onSend });
  return (
    <Sheet
      title="Preview"
      onClose={onClose}
      footer={
        <>
          {!isOnline && <FieldError message="Sending needs a connection." />}
          {send.error && <FieldError message={getErrorMessage(send.error, MESSAGE_ERRORS)} />}
          <Button
            icon={Send}
            label={preview.isImmediate ? 'Send' : 'Schedule'}
            disabled={!isOnline}
            isLoading={send.isPending}
            onPress={() => send.mutate()}
          />
        </>
      }
    >
      {!preview.isImmediate && (
        <Banner
          title={`Goes out ${formatInstant(preview.sendAt, office.timezone)}`}
          message={preview.isDeferred ? 'Clients get texts only between 9 AM and 8 PM.' : undefined}
        />
      )}
      <MessageBody {...preview} />
    </Sheet>
  );
}
