import History from 'lucide-react-native/icons/history';

import { useCurrentUser } from '@/api/currentUser';
import { listTransactionActivities } from '@/api/generated/api';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { transactionKeys } from '@/api/transactionKeys';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Button, Column, EmptyState, ListGroup, QueryBoundary, Text } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { capitalize, joinFacts } from '@/lib/text';
import { spacing } from '@/theme';

export function ActivityTab({ transaction }: { transaction: TransactionOverview }) {
  const { office } = useCurrentUser();
  const query = usePagedQuery(transactionKeys.child(transaction.id, 'activities'), (cursor) =>
    listTransactionActivities(transaction.id, { cursor }),
  );
  return (
    <QueryBoundary query={query}>
      {(activities) => (
        <>
          {activities.length === 0 && (
            <EmptyState
              icon={History}
              title="No activity yet"
              message="Each change is listed here, with who made it."
            />
          )}
          <ListGroup>
            {activities.map(({ id, summary, actorName, createdAt }) => (
              <Column key={id} accessible gap="none" style={{ paddingVertical: spacing.md }}>
                <Text color="foregroundStrong">{summary}</Text>
                <Text variant="caption">
                  {joinFacts(actorName, capitalize(formatInstant(createdAt, office.timezone)))}
                </Text>
              </Column>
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
        </>
      )}
    </QueryBoundary>
  );
}
