import type { TransactionOverview } from '@/api/generated/api.schemas';
import { buildTransaction } from '@test/factories/transactions';

import { describeNextStep, describeProgress } from './nextStep';

// Monday 10:00 AM in Minneapolis.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T16:00:00Z') }));
afterEach(() => jest.useRealTimers());

function buildWithDeadline(
  title: string,
  dueAt: string | null,
  overrides: Partial<TransactionOverview> = {},
) {
  return buildTransaction({
    nextDeadlineTitle: title,
    nextDeadlineDueAt: dueAt,
    nextDeadlineType: 'other',
    ...overrides,
  });
}

it.each([
  ['Inspection ends', '2027-01-11T23:00:00Z', 'Inspection ends today at 5:00 PM.'],
  ['Inspection ends', '2027-01-11T15:00:00Z', 'Inspection ended today at 9:00 AM.'],
  ['Listing expires', '2027-01-10T23:00:00Z', 'Listing expired yesterday.'],
  ['Earnest money', '2027-01-09T05:59:00Z', 'Earnest money was due Jan 8.'],
  ['Appraisal', '2027-01-13T05:59:00Z', 'Appraisal is due tomorrow at 11:59 PM.'],
  ['Photos', '2027-01-19T23:00:00Z', 'Photos are due Jan 19.'],
  ['HOA review', null, 'Waiting for a document to date “HOA review”.'],
])('describes %s due at %s in the property’s time zone', (title, dueAt, expected) => {
  expect(describeNextStep(buildWithDeadline(title, dueAt))).toBe(`${expected} Closing is in 46 days.`);
});

it('names the closing once when it is the next deadline', () => {
  const transaction = buildWithDeadline('Closing', '2027-02-26T16:00:00Z', { nextDeadlineType: 'closing' });

  expect(describeNextStep(transaction)).toBe('Closing is Feb 26.');
});

it('does not call a cancelled transaction’s deadline late', () => {
  const transaction = buildWithDeadline('Earnest money', '2027-01-09T05:59:00Z', { status: 'cancelled' });

  expect(describeProgress(transaction)).toBe('Cancelled');
});

it('shortens the sentence for a list card', () => {
  const transaction = buildWithDeadline('Inspection ends', '2027-01-11T23:00:00Z');

  expect(describeProgress(transaction)).toBe('Inspection ends today · closes in 46 days');
});

it('counts a listing’s days on market', () => {
  const transaction = buildTransaction({
    status: 'listing',
    side: 'seller',
    closeDate: null,
    onMarketOn: '2026-12-24',
  });

  expect(describeProgress(transaction)).toBe('18 days on market');
});
