import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Button, EmptyState, IconTile, ListGroup, ListRow, QueryBoundary, Tag } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { capitalize } from '@/lib/text';

import { useMessagesQuery } from '../hooks/messageQueries';
import { CHANNEL_LABELS, MESSAGE_KINDS, STATUS_TAGS } from '../messageDisplay';
import { MessageSheet } from './MessageSheet';

export function MessagesTab({ transaction }: { transaction: TransactionOverview }) {
  const { office } = useCurrentUser();
  const query = useMessagesQuery(transaction.id);
  const [openMessageId, setOpenMessageId] = useState<string | null>(null);
  const openMessage = query.data?.find(({ id }) => id === openMessageId);
  return (
    <QueryBoundary query={query}>
      {(messages) => (
        <>
          {messages.length === 0 && (
            <EmptyState
              icon={MessageSquare}
              title="No messages yet"
              message="Keep your client up to date by email or text."
            />
          )}
          <ListGroup>
            {messages.map(({ id, kind, channel, partyName, status, sendAt, failureExplanation }) => (
              <ListRow
                key={id}
                title={MESSAGE_KINDS[kind].label}
                subtitle={`${CHANNEL_LABELS[channel]} to ${partyName}\n${failureExplanation ?? capitalize(formatInstant(sendAt, office.timezone))}`}
                leading={<IconTile icon={MESSAGE_KINDS[kind].icon} />}
                trailing={<Tag {...STATUS_TAGS[status]} />}
                onPress={() => setOpenMessageId(id)}
              />
            ))}
          </ListGroup>
          {query.hasNextPage && (
            <Button
              variant="link"
              label="Show earlier"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
          {openMessage && <MessageSheet message={openMessage} onClose={() => setOpenMessageId(null)} />}
        </>
      )}
    </QueryBoundary>
  );
}
