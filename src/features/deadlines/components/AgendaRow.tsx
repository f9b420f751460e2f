import type { Deadline } from '@/api/generated/api.schemas';
import { DateTile, ListRow, Tag, Text } from '@/components/ui';
import { SyncStatusTag } from '@/features/sync';

import { type DueStatus, getDueStatus } from '../deadlineText';
import { useDeadlineNavigation } from '../hooks/deadlineQueries';

function DueLabel({ status }: { status: DueStatus }) {
  if (status.urgency === 'past_due') return <Tag tone="negative" label={status.label} />;
  if (status.urgency === 'today') return <Tag tone="warning" label={status.timeText} />;
  return <Text variant="caption">{status.label}</Text>;
}

/** An open deadline in a list that spans transactions. */
export function AgendaRow({ deadline, now }: { deadline: Deadline; now: string }) {
  const openDeadline = useDeadlineNavigation();
  const status = getDueStatus(deadline, now);
  return (
    <ListRow
      title={deadline.title}
      subtitle={deadline.address}
      leading={status && <DateTile calendarDate={status.dueOn} />}
      trailing={
        <SyncStatusTag recordId={deadline.id}>{status && <DueLabel status={status} />}</SyncStatusTag>
      }
      onPress={() => openDeadline(deadline)}
    />
  );
}
