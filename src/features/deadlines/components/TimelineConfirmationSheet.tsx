import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { markUnderContract } from '@/api/generated/api';
import type { TimelinePreview, UnderContractInput } from '@/api/generated/api.schemas';
import { Banner, Button, navigateBack, Sheet, showSuccess, Text } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { STATUS_ERROR_MESSAGES } from '../errorMessages';
import { TimelinePreviewList } from './TimelinePreviewList';

export interface TimelineDraft {
  input: UnderContractInput;
  preview: TimelinePreview;
}

interface TimelineConfirmationSheetProps {
  transactionId: string;
  draft: TimelineDraft;
  onClose: () => void;
}

export function TimelineConfirmationSheet({ transactionId, draft, onClose }: TimelineConfirmationSheetProps) {
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => markUnderContract(transactionId, draft.input),
    onSuccess() {
      void queryClient.invalidateQueries();
      showSuccess(`Under contract, with ${formatCount(draft.preview.entries.length, 'deadline')}`);
      navigateBack();
    },
  });
  return (
    <Sheet
      title="Check the timeline"
      onClose={onClose}
      footer={
        <>
          {error && <Banner tone="negative" title={getErrorMessage(error, STATUS_ERROR_MESSAGES)} />}
          <Button label="Create timeline" isLoading={isPending} onPress={mutate} />
        </>
      }
    >
      <Text color="foregroundMuted">
        Compare each date with the signed contract. You can change any of them later.
      </Text>
      <TimelinePreviewList preview={draft.preview} />
    </Sheet>
  );
}
