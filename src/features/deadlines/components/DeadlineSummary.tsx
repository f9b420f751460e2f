import type { Deadline } from '@/api/generated/api.schemas';
import { Column, Divider, Row, SummaryCard, Tag, type TagProps, Text } from '@/components/ui';
import { SyncStatusTag } from '@/features/sync';
import { formatDate, getTimezoneAbbreviation } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { listUnsentMutations } from '@/offline/queuedMutation';
import { useQueueSelector } from '@/offline/useMutationQueue';

import { describeCompletion, type DueStatus, getDueStatus } from '../deadlineText';

const URGENCY_TONES = { past_due: 'negative', today: 'warning', upcoming: 'accent' } as const;

function getStatusTag(deadline: Deadline, status: DueStatus | null): TagProps {
  if (deadline.cancelled) return { label: 'Contract ended' };
  if (deadline.done) return { tone: 'positive', label: describeCompletion(deadline) };
  return status
    ? { tone: URGENCY_TONES[status.urgency], label: status.label }
    : { label: 'Waiting for document' };
}

export function DeadlineSummary({ deadline }: { deadline: Deadline }) {
  const status = getDueStatus(deadline, useNow());
  // The server writes the explanation, so it is out of date until a new due time has synced.
  const hasUnsentDate = useQueueSelector((mutations) =>
    listUnsentMutations(mutations, deadline.id).some(({ values }) => 'dueAt' in values),
  );
  return (
    <>
      <Column gap="sm">
        <Text variant="title">{deadline.title}</Text>
        <Row wrap>
          <Tag {...getStatusTag(deadline, status)} />
          <SyncStatusTag recordId={deadline.id} />
        </Row>
      </Column>
      <SummaryCard
        label="Due"
        sentence={
          status && deadline.dueAt
            ? `${formatDate(status.dueOn, 'weekdayLong')} at ${status.timeText} ${getTimezoneAbbreviation(deadline.dueAt, deadline.timezone)}`
            : `No date until you receive the ${deadline.documentName ?? 'document'}.`
        }
      >
        {deadline.explanation && !hasUnsentDate ? (
          <>
            <Divider />
            <Column gap="xs">
              <Text variant="captionMedium">How this date was set</Text>
              <Text>{deadline.explanation}</Text>
            </Column>
          </>
        ) : null}
      </SummaryCard>
    </>
  );
}
