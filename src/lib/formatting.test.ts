import { buildInstant, countDaysBetween, formatDate, formatTime, getCalendarDate } from './dates';
import { formatCents, formatMoneyInput, parseMoneyInput } from './money';
import { formatPhone } from './phone';

it.each([
  [492_500_00, '$492,500'],
  [17_237_50, '$17,237.50'],
  [-50_00, '-$50'],
])('formats %i cents as %s', (amountCents, expected) => {
  expect(formatCents(amountCents)).toBe(expected);
});

it.each([
  ['$$492500', '$492,500'],
  ['1234.', '$1,234.'],
  ['.5', '$0.5'],
  ['$', ''],
])('formats the money input %s as %s', (text, expected) => {
  expect(formatMoneyInput(text)).toBe(expected);
});

it('parses dollars into exact cents', () => {
  expect(parseMoneyInput('$1,234.29')).toBe(123_429);
});

it.each([
  ['+16125550142', '(612) 555-0142'],
  ['6125', '(612) 5'],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
])('formats the phone number %s as %s', (text, expected) => {
  expect(formatPhone(text)).toBe(expected);
});

it('shows a calendar date with its weekday', () => {
  expect(formatDate('2027-02-26', 'weekdayMedium')).toBe('Fri, Feb 26, 2027');
});

it('keeps an evening instant on its local date', () => {
  expect(getCalendarDate('2027-02-27T03:00:00Z', 'America/Chicago')).toBe('2027-02-26');
});

it('shows a time in the given zone', () => {
  expect(formatTime('2027-02-27T03:00:00Z', 'America/Chicago')).toBe('9:00 PM');
});

it('builds an instant on the day that daylight saving starts', () => {
  expect(buildInstant('2027-03-14', '09:00', 'America/Chicago')).toBe('2027-03-14T14:00:00.000Z');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});
