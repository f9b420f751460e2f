import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import { createAmendment } from '@/api/generated/api';
import type { AmendmentInput, AmendmentPreview } from '@/api/generated/api.schemas';
import { Banner, Button, Section, Sheet, showSuccess, Text } from '@/components/ui';
import { TimelinePreviewList } from '@/features/deadlines';

import { CONTRACT_ERROR_MESSAGES } from '../errorMessages';
import { ChangeList } from './ChangeList';

export interface AmendmentReview {
  input: AmendmentInput;
  preview: AmendmentPreview;
}

interface AmendmentReviewSheetProps extends AmendmentReview {
  transactionId: string;
  submitLabel: string;
  onClose: () => void;
}

export function AmendmentReviewSheet(props: AmendmentReviewSheetProps) {
  const { transactionId, input, preview, submitLabel, onClose } = props;
  const queryClient = useQueryClient();
  const creation = useMutation({
    mutationFn: () => createAmendment(transactionId, input),
    onSuccess: async ({ id, title }) => {
      await queryClient.invalidateQueries();
      showSuccess(`${title} saved`);
      router.replace(`/transactions/${transactionId}/amendments/${id}`);
    },
  });
  return (
    <Sheet
      title="Review the changes"
      onClose={onClose}
      footer={
        <>
          {creation.error && (
            <Banner tone="negative" title={getErrorMessage(creation.error, CONTRACT_ERROR_MESSAGES)} />
          )}
          <Button label={submitLabel} isLoading={creation.isPending} onPress={() => creation.mutate()} />
        </>
      }
    >
      <Text color="foregroundMuted">Nothing changes until everyone has signed.</Text>
      {preview.warnings.map((warning) => (
        <Banner key={warning} tone="warning" title={warning} />
      ))}
      <ChangeList changes={preview.changes} />
      {preview.timeline.entries.length > 0 && (
        <Section title="Deadlines this affects">
          <TimelinePreviewList preview={preview.timeline} />
        </Section>
      )}
    </Sheet>
  );
}
