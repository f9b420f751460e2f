import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { ShowingFee, ShowingFeeStatement } from '@/api/generated/api.schemas';
import { shareFile } from '@/api/transfers';
import {
  Button,
  DateTile,
  EmptyState,
  FigureTiles,
  IconButton,
  ListGroup,
  ListRow,
  QueryBoundary,
  Row,
  Screen,
  showError,
  StackHeader,
  SummaryCard,
  Text,
} from '@/components/ui';
import { getCalendarDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';

import { useShowingFeesQuery } from '../hooks/showingQueries';
import { formatMonth, getCurrentMonth, shiftMonth } from '../months';
import { openShowing } from '../navigation';

export function ShowingFeesScreen() {
  const user = useCurrentUser();
  const currentMonth = getCurrentMonth(user.office.timezone);
  const [month, setMonth] = useState(currentMonth);
  const query = useShowingFeesQuery(month);
  return (
    <Screen
      header={<StackHeader title="Showing fees" />}
      onRefresh={query.refetch}
      footer={user.role !== 'agent' && <ExportButton month={month} />}
    >
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="heading" aria-live="polite">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          disabled={month === currentMonth}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <QueryBoundary query={query}>{(statement) => <Statement statement={statement} />}</QueryBoundary>
    </Screen>
  );
}

function Statement({ statement: { earnedCents, owedCents, fees } }: { statement: ShowingFeeStatement }) {
  if (fees.length === 0) {
    return (
      <EmptyState
        icon={Wallet}
        title="No fees of your own"
        message="A fee counts once its showing is completed."
      />
    );
  }
  return (
    <>
      <SummaryCard label="Your fees" sentence={describeBalance(earnedCents - owedCents)}>
        <FigureTiles
          figures={[
            { value: formatCents(earnedCents), label: 'Earned', color: 'positive' },
            { value: formatCents(owedCents), label: 'Owed' },
          ]}
        />
      </SummaryCard>
      <ListGroup>
        {fees.map((fee) => (
          <FeeRow key={fee.showingRequestId} fee={fee} />
        ))}
      </ListGroup>
    </>
  );
}

function describeBalance(balanceCents: number): string {
  if (balanceCents === 0) return 'You earned as much as you owe.';
  return balanceCents > 0
    ? `You earned ${formatCents(balanceCents)} more than you owe.`
    : `You owe ${formatCents(-balanceCents)} more than you earned.`;
}

function FeeRow({ fee }: { fee: ShowingFee }) {
  const isEarned = fee.role === 'assignee';
  return (
    <ListRow
      title={fee.address}
      subtitle={`${isEarned ? 'Earned from' : 'Owed to'} ${fee.colleagueName}`}
      leading={<DateTile calendarDate={getCalendarDate(fee.windowStart, fee.timezone)} />}
      trailing={
        <Text variant="bodyStrong" color={isEarned ? 'positive' : undefined}>
          {`${isEarned ? '+' : '−'}${formatCents(fee.feeCents)}`}
        </Text>
      }
      onPress={() => openShowing(fee.showingRequestId)}
    />
  );
}

function ExportButton({ month }: { month: string }) {
  const mutation = useMutation({
    mutationFn: () =>
      shareFile(`/showings/fees/export?month=${month}`, `showing-fees-${month}.csv`, 'text/csv'),
    onError: (error) => showError(error),
  });
  return (
    <Button
      icon={Share}
      label="Export everyone’s fees"
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
