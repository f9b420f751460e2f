/**
 * A calendar date is a `yyyy-MM-dd` string and has no time zone. An instant is an ISO string and is
 * always shown in an explicit zone: the property's or the office's, never the phone's.
 */
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

import { getWallClock } from './timezones';

export { buildInstant, getTimezoneAbbreviation } from './timezones';

const DATE_PATTERNS = {
  short: 'MMM d',
  medium: 'MMM d, yyyy',
  weekdayShort: 'EEE, MMM d',
  weekdayMedium: 'EEE, MMM d, yyyy',
  long: 'MMMM d',
  weekdayLong: 'EEEE, MMMM d',
  weekday: 'EEEE',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
  day: 'd',
};
const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(calendarDate: string, style: DateStyle = 'short'): string {
  return format(parseISO(calendarDate), DATE_PATTERNS[style]);
}

export function getCalendarDate(instant: string, timezone: string): string {
  return getWallClock(instant, timezone).calendarDate;
}

/** Returns the `HH:mm` wall-clock time of `instant` in `timezone`. */
export function getClockTime(instant: string, timezone: string): string {
  return getWallClock(instant, timezone).clockTime;
}

export function getToday(timezone: string): string {
  return getCalendarDate(new Date().toISOString(), timezone);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return format(addDays(parseISO(calendarDate), dayCount), CALENDAR_DATE_PATTERN);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns `5:00 PM` for `17:00` or `17:00:00`. */
export function formatClockTime(clockTime: string): string {
  return format(parseISO(`2000-01-01T${clockTime}`), 'h:mm a');
}

/** Returns `6:00 PM`. */
export function formatTime(instant: string, timezone: string): string {
  return formatClockTime(getClockTime(instant, timezone));
}

/** Returns `today`, `tomorrow`, `yesterday` or `Fri, Feb 26`, with the year when it is not this one. */
export function formatRelativeDate(calendarDate: string, timezone: string): string {
  const today = getToday(timezone);
  const dayCount = countDaysBetween(today, calendarDate);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return formatDate(
    calendarDate,
    calendarDate.slice(0, 4) === today.slice(0, 4) ? 'weekdayShort' : 'weekdayMedium',
  );
}

/** Returns `tomorrow at 6:00 PM` or `Fri, Feb 26 at 6:00 PM`. */
export function formatInstant(instant: string, timezone: string): string {
  return `${formatRelativeDate(getCalendarDate(instant, timezone), timezone)} at ${formatTime(instant, timezone)}`;
}
