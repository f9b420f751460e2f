import { useCurrentUser } from '@/api/currentUser';
import { useVendorReviewsQuery } from '@/api/vendorQueries';
import { Avatar, Button, Column, ListGroup, QueryBoundary, Row, Section, Text } from '@/components/ui';
import { formatDate, getCalendarDate } from '@/lib/dates';
import { spacing } from '@/theme';

import { StarRating } from './Stars';

export function VendorReviews({ vendorId }: { vendorId: string }) {
  const user = useCurrentUser();
  const query = useVendorReviewsQuery(vendorId);
  return (
    <Section title="Reviews">
      <QueryBoundary query={query}>
        {(reviews) => (
          <ListGroup>
            {reviews.map(({ id, userId, userName, stars, text, updatedAt }) => (
              <Column key={id} gap="sm" style={{ paddingVertical: spacing.md }}>
                <Row gap="md">
                  <Avatar name={userName} size={36} />
                  <Column fill gap="none">
                    <Text variant="bodyStrong">{userId === user.id ? 'You' : userName}</Text>
                    <Text variant="caption">
                      {formatDate(getCalendarDate(updatedAt, user.office.timezone), 'medium')}
                    </Text>
                  </Column>
                  <StarRating stars={stars} />
                </Row>
                {text && <Text>{text}</Text>}
              </Column>
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          variant="link"
          label="Show earlier"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
