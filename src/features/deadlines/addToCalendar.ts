import type { Deadline } from '@/api/generated/api.schemas';
import { showFailure } from '@/components/ui';
import { getDevice } from '@/device';

const EVENT_DURATION_MS = 30 * 60_000;

/** Closing is an appointment that starts at its time; any other deadline's event ends at its cutoff. */
export async function addToCalendar(deadline: Deadline, dueAt: string): Promise<void> {
  const startMs = Date.parse(dueAt) - (deadline.deadlineType === 'closing' ? 0 : EVENT_DURATION_MS);
  const result = await getDevice().addCalendarEvent({
    title: `${deadline.title}: ${deadline.address}`,
    startAt: new Date(startMs),
    endAt: new Date(startMs + EVENT_DURATION_MS),
    timezone: deadline.timezone,
    notes: deadline.explanation ?? undefined,
  });
  if (result === 'denied') showFailure('Allow Dormer to use your calendar in your phone’s settings.');
}
