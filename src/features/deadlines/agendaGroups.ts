import { getISODay, parseISO } from 'date-fns';

import type { Deadline } from '@/api/generated/api.schemas';
import { addCalendarDays, countDaysBetween, formatDate, getCalendarDate } from '@/lib/dates';

import { getDueStatus } from './deadlineText';

export interface AgendaGroup {
  /** Also its title. */
  id: string;
  deadlines: Deadline[];
}

const NEAR_WEEK_TITLES = ['This week', 'Next week'];

function getMonday(calendarDate: string): string {
  return addCalendarDays(calendarDate, 1 - getISODay(parseISO(calendarDate)));
}

function getGroupTitle(deadline: Deadline, now: string): string {
  const status = getDueStatus(deadline, now);
  if (!status) return 'Waiting for a document';
  if (status.urgency !== 'upcoming') return status.urgency === 'today' ? 'Today' : 'Past due';
  const today = getCalendarDate(now, deadline.timezone);
  const monday = getMonday(status.dueOn);
  const weekCount = countDaysBetween(getMonday(today), monday) / 7;
  const isThisYear = monday.slice(0, 4) === today.slice(0, 4);
  return NEAR_WEEK_TITLES[weekCount] ?? `Week of ${formatDate(monday, isThisYear ? 'long' : 'medium')}`;
}

/** Groups `deadlines`, which are in due order, into past due, today and then weeks. */
export function groupAgenda(deadlines: readonly Deadline[], now: string): AgendaGroup[] {
  const groups = new Map<string, AgendaGroup>();
  for (const deadline of deadlines) {
    const title = getGroupTitle(deadline, now);
    const group = groups.get(title) ?? { id: title, deadlines: [] };
    group.deadlines.push(deadline);
    groups.set(title, group);
  }
  return [...groups.values()];
}
