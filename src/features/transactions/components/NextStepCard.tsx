import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { Button, SummaryCard, Text } from '@/components/ui';
import { useTransactionDeadlines } from '@/features/deadlines';
import { getChecklistQueryOptions } from '@/features/time-of-sale';
import { getToday } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useIsOnline } from '@/offline/useIsOnline';
import { useIsUnsentRecord } from '@/offline/useMutationQueue';

import { isActive } from '../labels';
import { describeNextStep, isOverdue, summarizeDeadlines } from '../nextStep';
import { DeadlineProgress } from './DeadlineProgress';

interface NextStepCardProps {
  transaction: TransactionOverview;
  onMarkClosed: () => void;
}

export function NextStepCard({ transaction, onMarkClosed }: NextStepCardProps) {
  const { id, status, closeDate, timezone } = transaction;
  const isUnsent = useIsUnsentRecord(id);
  const canChangeStatus = useIsOnline() && !isUnsent;
  // The deadlines include queued changes, which the server's summary lacks.
  const { data: deadlines, isPartial } = useTransactionDeadlines(transaction);
  const summary =
    deadlines && !isPartial ? { ...transaction, ...summarizeDeadlines(deadlines) } : transaction;
  const checklistItems = useQuery({ ...getChecklistQueryOptions(id), enabled: !isUnsent }).data ?? [];
  const outstandingCount = checklistItems.filter((item) => item.isOutstanding).length;
  const isClosingDue = status === 'under_contract' && closeDate !== null && closeDate <= getToday(timezone);
  const activeLabel = isOverdue(summary) ? 'Past due' : 'Next step';

  return (
    <SummaryCard label={isActive(transaction) ? activeLabel : 'Status'} sentence={describeNextStep(summary)}>
      {status !== 'cancelled' && <DeadlineProgress transaction={summary} />}
      {isActive(transaction) && outstandingCount > 0 && (
        <Text variant="caption">{`${formatCount(outstandingCount, 'required time-of-sale item')} still open`}</Text>
      )}
      {canChangeStatus && status === 'listing' && summary.deadlineCount > 0 && (
        <Button
          compact
          variant="secondary"
          label="Mark under contract"
          onPress={() => router.push(`/transactions/${id}/under-contract`)}
        />
      )}
      {canChangeStatus && isClosingDue && (
        <Button compact variant="secondary" label="Mark closed" onPress={onMarkClosed} />
      )}
    </SummaryCard>
  );
}
