import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { CommissionEntry, CommissionMonth, CommissionSummary } from '@/api/generated/api.schemas';
import { mockResponse } from '@test/api';
import { renderScreen } from '@test/render';

import { CommissionsScreen } from '.';
import { calculateBarHeights } from './chartLayout';
import { describeSync, isStale } from './descriptions';

const COMMISSION: CommissionEntry = {
  id: 'commission-1',
  externalId: 'C-1041',
  agentId: 'user-1',
  agentName: 'Maya Olson',
  transactionId: 'transaction-1',
  address: '905 Alder Court',
  status: 'pending',
  grossCents: 11_670_00,
  agentNetCents: 9_168_07,
  expectedOn: '2027-01-29',
  closedOn: null,
  effectiveOn: '2027-01-29',
};

function buildMonth(startsOn: string, closedCents: number, pendingCents: number): CommissionMonth {
  const counts = { closedCount: closedCents === 0 ? 0 : 1, pendingCount: pendingCents === 0 ? 0 : 1 };
  return { startsOn, totals: { closedCents, pendingCents, ...counts } };
}

function renderCommissions(summaryOverrides: Partial<CommissionSummary> = {}, commission = COMMISSION) {
  mockResponse('get', '/commissions/summary', {
    totals: { pendingCents: 9_168_07, pendingCount: 1, closedCents: 7_495_50, closedCount: 1 },
    yearToDateCents: 0,
    months: [buildMonth('2026-12-01', 7_495_50, 0), buildMonth('2027-01-01', 0, 9_168_07)],
    syncedAt: new Date().toISOString(),
    isSyncing: false,
    hasSyncFailed: false,
    ...summaryOverrides,
  });
  const listRequests = mockResponse('get', '/commissions', { items: [commission], nextCursor: null });
  renderScreen(<CommissionsScreen />);
  return listRequests;
}

describe('commissions screen', () => {
  it('opens the transaction of a linked commission', async () => {
    renderCommissions();

    fireEvent.press(await screen.findByText('905 Alder Court'));

    expect(router.push).toHaveBeenCalledWith('/transactions/transaction-1');
  });

  it('offers to link a commission that has no transaction', async () => {
    renderCommissions({}, { ...COMMISSION, transactionId: null });

    fireEvent.press(await screen.findByText('905 Alder Court'));

    expect(await screen.findByRole('button', { name: 'Link a transaction' })).toBeOnTheScreen();
  });

  it('lists the closed commissions of a pressed bar', async () => {
    const listRequests = renderCommissions();

    fireEvent.press(
      await screen.findByRole('button', { name: 'December 2026: $7,495.50 closed, $0 pending' }),
    );

    await waitFor(() => expect(listRequests.at(-1)?.url.searchParams.get('month')).toBe('2026-12-01'));
    expect(listRequests.at(-1)?.url.searchParams.get('status')).toBe('closed');
  });

  it('requests a sync from the header', async () => {
    const syncRequests = mockResponse('post', '/commissions/sync', null);
    renderCommissions();

    fireEvent.press(await screen.findByRole('button', { name: 'Sync now' }));

    await waitFor(() => expect(syncRequests).toHaveLength(1));
  });

  it('warns about stale figures', async () => {
    renderCommissions({ syncedAt: '2020-01-01T16:00:00Z' });

    expect(await screen.findByText('These figures may be out of date')).toBeOnTheScreen();
  });

  it('warns about a failed sync', async () => {
    renderCommissions({ hasSyncFailed: true });

    expect(await screen.findByText('The last sync didn’t finish')).toBeOnTheScreen();
  });

  it('tells an agent who connects accounting before the first sync', async () => {
    renderCommissions({ syncedAt: null });

    expect(await screen.findByText(/once an admin connects/)).toBeOnTheScreen();
  });
});

describe('sync age', () => {
  it.each([
    ['2027-01-12T15:59:00Z', false],
    ['2027-01-12T16:00:01Z', true],
  ])('at %s has isStale=%s', (now, expected) => {
    expect(isStale('2027-01-11T16:00:00Z', now)).toBe(expected);
  });

  it('is described in whole minutes', () => {
    expect(describeSync({ syncedAt: '2027-01-11T16:00:00Z', isSyncing: false }, '2027-01-11T16:04:40Z')).toBe(
      'Last synced 4 minutes ago',
    );
  });
});

describe('calculateBarHeights', () => {
  it('draws no bar for a negative total', () => {
    const month = buildMonth('2027-01-01', -250_00, 0);

    expect(calculateBarHeights(month, [month])).toEqual({ closedHeight: 0, pendingHeight: 0 });
  });

  it('scales against the largest month', () => {
    const month = buildMonth('2027-01-01', 500_00, 0);

    expect(calculateBarHeights(month, [month, buildMonth('2027-02-01', 600_00, 400_00)]).closedHeight).toBe(
      49,
    );
  });
});
