/** The sentences that say where a transaction stands. Dates and times are the property's. */
import type {
  Deadline,
  TransactionOverview,
  TransactionOverviewNextDeadlineType,
} from '@/api/generated/api.schemas';
import {
  countDaysBetween,
  formatDate,
  formatRelativeDate,
  formatTime,
  getCalendarDate,
  getToday,
} from '@/lib/dates';
import { capitalize, formatCount, joinFacts } from '@/lib/text';

import { isActive } from './labels';

const APPOINTMENT_TYPES: TransactionOverviewNextDeadlineType[] = ['closing', 'walkthrough', 'possession'];
// A title such as "Inspection ends" has its own verb.
const TITLE_VERB_PATTERN = / (ends|expires)$/;
const PLURAL_TITLE_PATTERN = /[^s]s$/;

export function isOverdue(transaction: TransactionOverview): boolean {
  const dueAt = transaction.nextDeadlineDueAt;
  return isActive(transaction) && dueAt !== null && Date.parse(dueAt) < Date.now();
}

/** Returns `Inspection ends today at 5:00 PM` or `Earnest money was due Jan 8`. */
function describeNextDeadline(transaction: TransactionOverview, { showsTime = true } = {}): string | null {
  const { nextDeadlineTitle: title, nextDeadlineDueAt: dueAt, nextDeadlineType, timezone } = transaction;
  if (title === null) return null;
  if (dueAt === null) return `Waiting for a document to date “${title}”`;

  const dueOn = getCalendarDate(dueAt, timezone);
  const dayCount = countDaysBetween(getToday(timezone), dueOn);
  const dayText = Math.abs(dayCount) <= 1 ? formatRelativeDate(dueOn, timezone) : formatDate(dueOn);
  const dueText =
    showsTime && (dayCount === 0 || dayCount === 1)
      ? `${dayText} at ${formatTime(dueAt, timezone)}`
      : dayText;
  const isPlural = PLURAL_TITLE_PATTERN.test(title);

  if (TITLE_VERB_PATTERN.test(title)) {
    return `${isOverdue(transaction) ? title.replace(/e?s$/, 'ed') : title} ${dueText}`;
  }
  if (isOverdue(transaction)) return `${title} ${isPlural ? 'were' : 'was'} due ${dueText}`;
  if (APPOINTMENT_TYPES.includes(nextDeadlineType)) return `${title} is ${dueText}`;
  return `${title} ${isPlural ? 'are' : 'is'} due ${dueText}`;
}

/** Returns `Closing is in 46 days`, unless the next deadline is the closing itself. */
function describeClosing(
  { closeDate, nextDeadlineType, timezone }: TransactionOverview,
  prefix = 'Closing is',
): string | null {
  if (closeDate === null || nextDeadlineType === 'closing') return null;
  const dayCount = countDaysBetween(getToday(timezone), closeDate);
  if (dayCount < 0) return `Closing was set for ${formatDate(closeDate)}`;
  return `${prefix} ${dayCount > 1 ? `in ${dayCount} days` : formatRelativeDate(closeDate, timezone)}`;
}

function describeTimeOnMarket({ status, side, onMarketOn, timezone }: TransactionOverview): string | null {
  if (status !== 'listing' || side !== 'seller' || onMarketOn === null) return null;
  const dayCount = countDaysBetween(onMarketOn, getToday(timezone));
  return dayCount < 0 ? null : `${formatCount(dayCount, 'day')} on market`;
}

function describeOutcome({ status, closeDate }: TransactionOverview): string {
  if (status === 'cancelled') return 'Cancelled';
  return closeDate ? `Closed ${formatDate(closeDate, 'medium')}` : 'Closed';
}

/** The line at the foot of a list card. */
export function describeProgress(transaction: TransactionOverview): string {
  if (!isActive(transaction)) return describeOutcome(transaction);
  const nextDeadline = describeNextDeadline(transaction, { showsTime: false });
  if (nextDeadline && isOverdue(transaction)) return nextDeadline;
  const text = joinFacts(
    describeTimeOnMarket(transaction),
    nextDeadline,
    describeClosing(transaction, 'closes'),
  );
  return capitalize(text) || (transaction.deadlineCount === 0 ? 'No deadlines yet' : 'No open deadlines');
}

/** The sentence of the detail screen's summary card. */
export function describeNextStep(transaction: TransactionOverview): string {
  if (transaction.status === 'cancelled') return 'This transaction was cancelled. Its reminders are off.';
  const firstSentence = isActive(transaction) ? null : describeOutcome(transaction);
  const lastSentence = isActive(transaction)
    ? (describeClosing(transaction) ?? describeTimeOnMarket(transaction))
    : null;
  const sentences = [firstSentence, describeNextDeadline(transaction), lastSentence].filter(Boolean);
  if (sentences.length > 0) return `${sentences.join('. ')}.`;
  return transaction.side === 'buyer' ? 'No offer has been accepted yet.' : 'Waiting for an offer.';
}

/** Returns the deadline fields of a `TransactionOverview`, as the server would for `allDeadlines`. */
export function summarizeDeadlines(allDeadlines: Deadline[]) {
  const deadlines = allDeadlines.filter(({ cancelled }) => !cancelled);
  const getDueTime = ({ dueAt }: Deadline) => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);
  const openDeadlines = deadlines.filter(({ done }) => !done);
  const [nextDeadline] = openDeadlines.sort((first, second) => getDueTime(first) - getDueTime(second));
  return {
    deadlineCount: deadlines.length,
    doneDeadlineCount: deadlines.length - openDeadlines.length,
    nextDeadlineTitle: nextDeadline?.title ?? null,
    nextDeadlineType: nextDeadline?.deadlineType ?? null,
    nextDeadlineDueAt: nextDeadline?.dueAt ?? null,
  };
}
