import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import type { TimelineEntry, TimelinePreview } from '@/api/generated/api.schemas';
import { Column, DateTile, IconTile, ListGroup, Row, Tag, type TagProps, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/lib/dates';
import { sizes, spacing } from '@/theme';

function getChangeTag({ change, previousDueOn }: TimelineEntry): TagProps | null {
  switch (change) {
    case 'moved':
      return { tone: 'accent', label: previousDueOn ? `Was ${formatDate(previousDueOn)}` : 'Moved' };
    case 'skipped_done':
      return { tone: 'positive', label: 'Done' };
    case 'skipped_manually_edited':
    case 'unchanged':
      return { label: 'Stays' };
    case 'added':
      return null;
  }
}

function TimelineEntryRow({ entry, timezone }: { entry: TimelineEntry; timezone: string }) {
  const { title, dueOn, dueAt, change, explanation, warning } = entry;
  const changeTag = getChangeTag(entry);
  return (
    <Row accessible gap="md" align="flex-start" style={{ paddingVertical: spacing.md }}>
      {dueOn ? (
        <DateTile calendarDate={dueOn} />
      ) : (
        <IconTile icon={CalendarClock} color="foregroundMuted" size={sizes.touchTarget} />
      )}
      <Column fill gap="xs">
        <Row justify="space-between" align="flex-start">
          <Column fill gap="none">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="captionMedium" color="foregroundDefault">
              {dueOn && dueAt
                ? `${formatDate(dueOn, 'weekday')}, ${formatTime(dueAt, timezone)}`
                : 'Waiting for document'}
            </Text>
          </Column>
          {changeTag && <Tag {...changeTag} />}
        </Row>
        {change !== 'unchanged' && change !== 'skipped_done' && <Text variant="caption">{explanation}</Text>}
        {warning ? (
          <Text variant="captionMedium" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/** The deadlines that confirming will create or move, each with how it was counted. */
export function TimelinePreviewList({ preview }: { preview: TimelinePreview }) {
  return (
    <ListGroup>
      {preview.entries.map((entry, index) => (
        <TimelineEntryRow key={`${index}:${entry.title}`} entry={entry} timezone={preview.timezone} />
      ))}
    </ListGroup>
  );
}
