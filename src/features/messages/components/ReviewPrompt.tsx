import Star from 'lucide-react-native/icons/star';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui';

import { useMessagesQuery } from '../hooks/messageQueries';
import { openMessageComposer } from '../navigation';

/** Offers a review request until one is queued or sent. */
export function ReviewPrompt({ transaction }: { transaction: TransactionOverview }) {
  const requests = useMessagesQuery(transaction.id, 'review_request').data;
  if (!requests || requests.some(({ status }) => status === 'queued' || status === 'sent')) return null;
  return (
    <Banner
      tone="accent"
      icon={Star}
      title="How did it go?"
      message="Send your client a thank-you with your review link."
      action={{
        label: 'Ask for a review',
        onPress: () => openMessageComposer(transaction, 'review_request'),
      }}
    />
  );
}
