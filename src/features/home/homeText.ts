import type { Deadline } from '@/api/generated/api.schemas';
import { getDueStatus } from '@/features/deadlines';
import { getClockTime } from '@/lib/dates';
import { capitalize } from '@/lib/text';

const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];

export function getGreeting(now: string, timezone: string): string {
  const clockTime = getClockTime(now, timezone);
  if (clockTime < '12:00') return 'Good morning';
  return clockTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

/** Returns `one deadline is`, or `two are` without the noun. */
function describeCount(count: number, hasNoun: boolean): string {
  const noun = count === 1 ? ' deadline' : ' deadlines';
  return `${COUNT_WORDS[count] ?? count}${hasNoun ? noun : ''} ${count === 1 ? 'is' : 'are'}`;
}

/** `deadlines` are open and in due order. `isTruncated` means that more of them are due than are listed. */
export function describeToday(deadlines: readonly Deadline[], isTruncated: boolean, now: string): string {
  const statuses = deadlines.flatMap((deadline) => getDueStatus(deadline, now) ?? []);
  const pastDueCount = statuses.filter(({ urgency }) => urgency === 'past_due').length;
  const todayStatuses = statuses.filter(({ urgency }) => urgency === 'today');
  const [firstToday] = todayStatuses;
  if (isTruncated)
    return `More than ${pastDueCount + todayStatuses.length} deadlines are past due or due today.`;

  const clauses = [];
  if (pastDueCount > 0) clauses.push(`${describeCount(pastDueCount, true)} past due`);
  if (firstToday) {
    const dueText = todayStatuses.length === 1 ? 'due by' : 'due today, the first by';
    clauses.push(
      `${describeCount(todayStatuses.length, pastDueCount === 0)} ${dueText} ${firstToday.timeText}`,
    );
  }
  if (clauses.length > 0) return `${capitalize(clauses.join(' and '))}.`;

  const [nextStatus] = statuses;
  return nextStatus
    ? `Nothing is due today. Your next deadline is ${nextStatus.label.toLowerCase()}.`
    : 'Nothing is due. You’re all caught up.';
}
