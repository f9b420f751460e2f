import { buildDeadline } from '@test/factories/deadlines';

import { groupAgenda } from './agendaGroups';

// Monday at 10:00 AM in Minneapolis.
const NOW = '2027-01-11T16:00:00Z';

it.each([
  ['2027-01-11T09:00:00-06:00', 'Past due'],
  ['2027-01-11T23:59:00-06:00', 'Today'],
  ['2027-01-17T23:59:00-06:00', 'This week'],
  ['2027-01-18T09:00:00-06:00', 'Next week'],
  ['2027-01-28T17:00:00-06:00', 'Week of January 25'],
  ['2028-01-05T17:00:00-06:00', 'Week of Jan 3, 2028'],
])('groups a deadline due at %s under %s', (dueAt, expectedTitle) => {
  expect(groupAgenda([buildDeadline({ dueAt })], NOW).map(({ id }) => id)).toEqual([expectedTitle]);
});
