import Star from 'lucide-react-native/icons/star';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { IconTile, ListGroup, ListRow } from '@/components/ui';

import { useMessagesQuery } from '../hooks/messageQueries';
import { openMessageComposer } from '../navigation';

/** Offers a review request until one is queued or sent. */
export function ReviewPrompt({ transaction }: { transaction: TransactionOverview }) {
  const requests = useMessagesQuery(transaction.id, 'review_request').data;
  if (!requests || requests.some(({ status }) => status === 'queued' || status === 'sent')) return null;
  return (
    <ListGroup>
      <ListRow
        title="Ask for a review"
        subtitle="Send a thank-you with your link"
        leading={<IconTile icon={Star} />}
        onPress={() => openMessageComposer(transaction, 'review_request')}
      />
    </ListGroup>
  );
}
