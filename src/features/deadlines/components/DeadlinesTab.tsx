import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';

import type { Deadline } from '@/api/generated/api.schemas';
import { Banner, Button, Column, EmptyState, ListGroup, ListRow, QueryBoundary } from '@/components/ui';
import { formatDate, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useNow } from '@/lib/useNow';

import { describeCompletion } from '../deadlineText';
import { DeadlineRow } from './DeadlineRow';
import { type DeadlineTransaction, useTransactionDeadlines } from '../hooks/deadlineQueries';

/** Does not scroll: the transaction's screen does. */
export function DeadlinesTab({ transaction }: { transaction: DeadlineTransaction }) {
  const query = useTransactionDeadlines(transaction);
  return (
    <QueryBoundary query={query}>
      {(deadlines) => (
        <Column>
          {query.isPartial && query.fetchStatus !== 'fetching' && (
            <Banner
              tone="warning"
              title="Other deadlines haven’t loaded"
              message="Only those added on this phone are shown."
            />
          )}
          <Checklist transaction={transaction} deadlines={deadlines.filter(({ cancelled }) => !cancelled)} />
          <CancelledDeadlines deadlines={deadlines.filter(({ cancelled }) => cancelled)} />
        </Column>
      )}
    </QueryBoundary>
  );
}

function Checklist({ transaction, deadlines }: { transaction: DeadlineTransaction; deadlines: Deadline[] }) {
  const now = useNow();
  if (deadlines.length === 0) {
    const isPreContract = transaction.status === 'listing';
    return (
      <EmptyState
        icon={CalendarCheck}
        title="No deadlines yet"
        message={
          isPreContract
            ? 'Once an offer is accepted, Dormer counts every contract date for you.'
            : 'Add one, and you’ll be reminded before it’s due.'
        }
        action={
          isPreContract
            ? {
                label: 'Build the timeline',
                variant: 'secondary',
                onPress: () => router.push(`/transactions/${transaction.id}/under-contract`),
              }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <ListGroup>
        {deadlines.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} now={now} />
        ))}
      </ListGroup>
      {transaction.status === 'under_contract' && (
        <Button
          variant="link"
          icon={CalendarSync}
          label="Move acceptance or closing"
          onPress={() => router.push(`/transactions/${transaction.id}/move-dates`)}
        />
      )}
    </>
  );
}

function describeCancelledDeadline(deadline: Deadline): string {
  if (deadline.done) return describeCompletion(deadline);
  return deadline.dueAt
    ? `Was due ${formatDate(getCalendarDate(deadline.dueAt, deadline.timezone))}`
    : 'Never started';
}

function CancelledDeadlines({ deadlines }: { deadlines: Deadline[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (deadlines.length === 0) return null;
  return (
    <>
      <Button
        variant="link"
        label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(deadlines.length, 'deadline')} from an ended contract`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ListGroup>
          {deadlines.map((deadline) => (
            <ListRow
              key={deadline.id}
              title={deadline.title}
              titleColor="foregroundMuted"
              subtitle={describeCancelledDeadline(deadline)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
