/** How a deadline reads on screen. Its dates are the property's, wherever the phone is. */
import type { Deadline } from '@/api/generated/api.schemas';
import { countDaysBetween, formatDate, formatTime, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export interface DueStatus {
  urgency: 'past_due' | 'today' | 'upcoming';
  dueOn: string;
  /** `5:00 PM`. */
  timeText: string;
  /** `3 days late`, `Today` or `In 8 days`. */
  label: string;
}

/** Returns `null` while the deadline waits for a document. */
export function getDueStatus({ dueAt, timezone }: Deadline, now: string): DueStatus | null {
  if (dueAt === null) return null;
  const dueOn = getCalendarDate(dueAt, timezone);
  const dayCount = countDaysBetween(getCalendarDate(now, timezone), dueOn);
  const status = { dueOn, timeText: formatTime(dueAt, timezone) };
  if (Date.parse(dueAt) < Date.parse(now)) {
    const label = dayCount === 0 ? 'Past due' : `${formatCount(-dayCount, 'day')} late`;
    return { ...status, urgency: 'past_due', label };
  }
  if (dayCount === 0) return { ...status, urgency: 'today', label: 'Today' };
  return { ...status, urgency: 'upcoming', label: dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days` };
}

export function isOpenDeadline({ done, cancelled }: Deadline): boolean {
  return !done && !cancelled;
}

/** Orders by due time, with deadlines that wait for a document last. */
export function sortDeadlines(deadlines: readonly Deadline[]): Deadline[] {
  const getSortKey = ({ dueAt }: Deadline) => (dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt));
  return [...deadlines].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Returns `10 days after acceptance`, or `null` for a date that is not counted from an event. */
export function describePeriod(deadline: Deadline): string | null {
  const { anchor, dayCount, dayUnit, documentName, manuallyEdited } = deadline;
  if (anchor === null || manuallyEdited || dayCount === 0) return null;
  const days = formatCount(Math.abs(dayCount), dayUnit === 'business' ? 'business day' : 'day');
  const anchorName = anchor === 'document' ? `the ${documentName ?? 'document'}` : anchor;
  return `${days} ${dayCount < 0 ? 'before' : 'after'} ${anchorName}`;
}

export function describeCompletion({ doneAt, timezone }: Deadline): string {
  return doneAt ? `Done ${formatDate(getCalendarDate(doneAt, timezone))}` : 'Done';
}

export function describeReminder(remindDaysBefore: number): string {
  return remindDaysBefore === 0 ? 'On the day' : `${formatCount(remindDaysBefore, 'day')} before`;
}
