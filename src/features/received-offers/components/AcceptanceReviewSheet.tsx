import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import { acceptReceivedOffer } from '@/api/generated/api';
import type {
  ReceivedAcceptanceInput,
  ReceivedAcceptancePreview,
  ReceivedOfferDetail,
} from '@/api/generated/api.schemas';
import { Banner, Button, FigureTiles, Sheet, showSuccess, Text } from '@/components/ui';
import { TimelinePreviewList } from '@/features/deadlines';
import { formatCents } from '@/lib/money';

import { RECEIVED_OFFER_ERROR_MESSAGES } from '../errorMessages';

export interface AcceptanceReview {
  input: ReceivedAcceptanceInput;
  preview: ReceivedAcceptancePreview;
}

interface AcceptanceReviewSheetProps extends AcceptanceReview {
  transactionId: string;
  offerId: string;
  otherOffers: ReceivedOfferDetail[];
  onClose: () => void;
}

function describeOffers(label: string, offers: ReceivedOfferDetail[]): string[] {
  return offers.length === 0 ? [] : [`${label}: ${offers.map((offer) => offer.buyerLabel).join('; ')}.`];
}

export function AcceptanceReviewSheet(props: AcceptanceReviewSheetProps) {
  const { transactionId, offerId, otherOffers, input, preview, onClose } = props;
  const queryClient = useQueryClient();
  const acceptance = useMutation({
    mutationFn: () => acceptReceivedOffer(offerId, input),
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      showSuccess('Under contract');
      router.dismissTo(`/transactions/${transactionId}?tab=deadlines`);
    },
  });
  const backups = otherOffers.filter(({ id }) => input.backupOfferIds?.includes(id));
  const rejected = otherOffers.filter((offer) => !backups.includes(offer));
  return (
    <Sheet
      title="Review the timeline"
      onClose={onClose}
      footer={
        <>
          {acceptance.error && (
            <Banner
              tone="negative"
              title={getErrorMessage(acceptance.error, RECEIVED_OFFER_ERROR_MESSAGES)}
            />
          )}
          <Button
            label="Put under contract"
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate()}
          />
        </>
      }
    >
      <FigureTiles
        figures={[
          { label: 'Final price', value: formatCents(input.priceCents) },
          { label: 'Estimated net', value: formatCents(preview.netCents) },
        ]}
      />
      {otherOffers.length > 0 && (
        <Text color="foregroundMuted">
          {[...describeOffers('Backup', backups), ...describeOffers('Rejected', rejected)].join(' ')}
        </Text>
      )}
      {preview.warnings.map((warning) => (
        <Banner key={warning} tone="warning" title={warning} />
      ))}
      <TimelinePreviewList preview={preview.timeline} />
    </Sheet>
  );
}
