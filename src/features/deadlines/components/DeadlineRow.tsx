import { View } from 'react-native';

import type { Deadline } from '@/api/generated/api.schemas';
import { Checkbox, ListRow, Tag, Text } from '@/components/ui';
import { SyncFailureNotice, SyncStatusTag } from '@/features/sync';
import { formatDate } from '@/lib/dates';

import { describeCompletion, describePeriod, type DueStatus, getDueStatus } from '../deadlineText';
import { useDeadlineNavigation } from '../hooks/deadlineQueries';
import { useDeadlineMutations } from '../hooks/useDeadlineMutations';

function describeOpenDeadline(deadline: Deadline, status: DueStatus | null): string | null {
  const period = describePeriod(deadline);
  if (!status) return period;
  if (status.urgency === 'today') return `By ${status.timeText}`;
  if (status.urgency === 'upcoming' && period) return period;
  return `${formatDate(status.dueOn, 'weekdayShort')} at ${status.timeText}`;
}

function DueLabel({ status }: { status: DueStatus | null }) {
  if (!status) return <Tag label="Waiting for document" />;
  if (status.urgency === 'upcoming') return <Text variant="bodyStrong">{formatDate(status.dueOn)}</Text>;
  return <Tag tone={status.urgency === 'today' ? 'warning' : 'negative'} label={status.label} />;
}

/** A deadline in its transaction's checklist. */
export function DeadlineRow({ deadline, now }: { deadline: Deadline; now: string }) {
  const openDeadline = useDeadlineNavigation();
  const { setDeadlineDone } = useDeadlineMutations();
  const { id, title, done } = deadline;
  const status = getDueStatus(deadline, now);
  return (
    <View>
      <ListRow
        title={title}
        titleColor={done ? 'foregroundMuted' : undefined}
        subtitle={done ? describeCompletion(deadline) : describeOpenDeadline(deadline, status)}
        leadingAction={
          <Checkbox label={title} value={done} onChange={(value) => setDeadlineDone(deadline, value)} />
        }
        trailing={<SyncStatusTag recordId={id}>{done ? null : <DueLabel status={status} />}</SyncStatusTag>}
        onPress={() => openDeadline(deadline)}
      />
      <SyncFailureNotice recordId={id} />
    </View>
  );
}
