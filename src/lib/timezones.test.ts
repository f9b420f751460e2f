import { buildInstant, getCalendarDate, getClockTime, getTimezoneAbbreviation } from './dates';

afterEach(() => jest.restoreAllMocks());

it('converts an instant on an engine without offset zone names', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
    if (options?.timeZoneName === 'longOffset') throw new RangeError('timeZoneName=longOffset is invalid');
    return new DateTimeFormat(locales, options);
  });

  expect(getCalendarDate('2027-02-27T06:59:00Z', 'America/Boise')).toBe('2027-02-26');
});

it('reads midnight as hour zero', () => {
  expect(getClockTime('2027-02-27T06:00:00.123456+00:00', 'America/Chicago')).toBe('00:00');
});

it.each([
  ['2027-02-26', '23:59', '2027-02-27T05:59:00.000Z'],
  ['2027-03-14', '01:59', '2027-03-14T07:59:00.000Z'],
  ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-03-14', '03:00', '2027-03-14T08:00:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T06:30:00.000Z'],
  ['2027-11-07', '02:00', '2027-11-07T08:00:00.000Z'],
])('builds %s %s in Chicago as %s', (calendarDate, clockTime, expected) => {
  expect(buildInstant(calendarDate, clockTime, 'America/Chicago')).toBe(expected);
});

it('abbreviates the zone for the season of the instant', () => {
  expect(getTimezoneAbbreviation('2027-07-01T12:00:00Z', 'America/Chicago')).toBe('CDT');
});
