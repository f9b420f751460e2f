/**
 * Converts between instants and wall-clock times with the numeric fields of `Intl.DateTimeFormat`.
 * `@date-fns/tz` needs the `longOffset` zone name, which Hermes provides only through a polyfill.
 */
import { parseISO } from 'date-fns';
import { memoize } from 'es-toolkit';

const getFormatter = memoize(
  (timezone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

/** Returns the wall-clock time in `timezone`, as the UTC timestamp that has the same fields. */
function getWallClockMs(instantMs: number, timezone: string): number {
  const parts = getFormatter(timezone).formatToParts(instantMs);
  const getField = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines write midnight as hour 24.
  const hour = getField('hour') % 24;
  return Date.UTC(getField('year'), getField('month') - 1, getField('day'), hour, getField('minute'));
}

/** Returns the `yyyy-MM-dd` date and `HH:mm` time of `instant` in `timezone`. */
export function getWallClock(instant: string, timezone: string): { calendarDate: string; clockTime: string } {
  const isoText = new Date(getWallClockMs(parseISO(instant).getTime(), timezone)).toISOString();
  return { calendarDate: isoText.slice(0, 10), clockTime: isoText.slice(11, 16) };
}

/** A time that a daylight-saving change skips or repeats resolves to the earlier instant in US zones. */
export function buildInstant(calendarDate: string, clockTime: string, timezone: string): string {
  const wallClockMs = parseISO(`${calendarDate}T${clockTime.slice(0, 5)}Z`).getTime();
  const getOffsetMs = (instantMs: number) => getWallClockMs(instantMs, timezone) - instantMs;
  // The offset is read twice, because the first estimate can be across a daylight-saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}

/** Returns `CST`. */
export function getTimezoneAbbreviation(instant: string, timezone: string): string {
  const options = { timeZone: timezone, hour: 'numeric', timeZoneName: 'short' } as const;
  return new Intl.DateTimeFormat('en-US', options).format(parseISO(instant)).split(/\s/).pop() ?? '';
}
