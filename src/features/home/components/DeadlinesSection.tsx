import { router } from 'expo-router';

import type { Deadline } from '@/api/generated/api.schemas';
import { ListGroup, Section } from '@/components/ui';
import { AgendaRow, getDueStatus } from '@/features/deadlines';

const MIN_ROW_COUNT = 3;

/** Everything past due or due today, then the next deadline, or enough of them to fill three rows. */
export function DeadlinesSection({ deadlines, now }: { deadlines: Deadline[]; now: string }) {
  if (deadlines.length === 0) return null;
  const dueCount = deadlines.filter((deadline) => getDueStatus(deadline, now)?.urgency !== 'upcoming').length;
  return (
    <Section
      title="Deadlines"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all deadlines',
        onPress: () => router.push('/deadlines'),
      }}
    >
      <ListGroup>
        {deadlines.slice(0, Math.max(MIN_ROW_COUNT, dueCount + 1)).map((deadline) => (
          <AgendaRow key={deadline.id} deadline={deadline} now={now} />
        ))}
      </ListGroup>
    </Section>
  );
}
