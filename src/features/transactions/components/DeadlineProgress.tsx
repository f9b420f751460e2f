import type { TransactionOverview } from '@/api/generated/api.schemas';
import { ProgressBar, ProgressSegments } from '@/components/ui';

const MAX_SEGMENT_COUNT = 16;

export function DeadlineProgress({ transaction }: { transaction: TransactionOverview }) {
  const { doneDeadlineCount, deadlineCount } = transaction;
  const label = `${doneDeadlineCount} of ${deadlineCount} deadlines done`;
  if (deadlineCount === 0) return null;
  return deadlineCount > MAX_SEGMENT_COUNT ? (
    <ProgressBar label={label} fraction={doneDeadlineCount / deadlineCount} />
  ) : (
    <ProgressSegments label={label} completedCount={doneDeadlineCount} totalCount={deadlineCount} />
  );
}
