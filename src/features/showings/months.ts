/** A month is a `yyyy-MM` string. */
import { addMonths, format, parseISO } from 'date-fns';

import { getToday } from '@/lib/dates';

export function getCurrentMonth(timezone: string): string {
  return getToday(timezone).slice(0, 'yyyy-MM'.length);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns `January 2027`. */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}
