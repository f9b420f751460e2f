import { buildDeadline } from '@test/factories/deadlines';

import { describeToday, getGreeting } from './homeText';

// Monday at 10:00 AM in Minneapolis.
const NOW = '2027-01-11T16:00:00Z';
const LAST_FRIDAY = '2027-01-08T23:00:00Z';
const TODAY_AT_NINE = '2027-01-11T15:00:00Z';
const TODAY_AT_FIVE = '2027-01-11T23:00:00Z';
const TONIGHT = '2027-01-12T05:59:00Z';

it.each([
  [[LAST_FRIDAY, TODAY_AT_FIVE], 'One deadline is past due and one is due by 5:00 PM.'],
  [[LAST_FRIDAY, TODAY_AT_NINE], 'Two deadlines are past due.'],
  [[TONIGHT], 'One deadline is due by 11:59 PM.'],
  [[TODAY_AT_FIVE, TONIGHT], 'Two deadlines are due today, the first by 5:00 PM.'],
  [['2027-01-19T23:00:00Z'], 'Nothing is due today. Your next deadline is in 8 days.'],
  [[], 'Nothing is due. You’re all caught up.'],
])('describes deadlines due at %j', (dueTimes, expectedSentence) => {
  const deadlines = dueTimes.map((dueAt) => buildDeadline({ dueAt }));

  expect(describeToday(deadlines, false, NOW)).toBe(expectedSentence);
});

it('does not state an exact count when the list is cut short', () => {
  const deadlines = Array.from({ length: 10 }, () => buildDeadline({ dueAt: LAST_FRIDAY }));

  expect(describeToday(deadlines, true, NOW)).toBe('More than 10 deadlines are past due or due today.');
});

it('greets by the time in the office', () => {
  expect(getGreeting('2027-01-11T23:30:00Z', 'America/Chicago')).toBe('Good evening');
});
