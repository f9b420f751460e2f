import { differenceInHours, differenceInMinutes, formatDistanceStrict } from 'date-fns';

import type { CommissionEntry, CommissionMonth } from '@/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';

const STALE_AFTER_HOURS = 24;

export function isStale(syncedAt: string, now: string): boolean {
  return differenceInHours(now, syncedAt) >= STALE_AFTER_HOURS;
}

export function describeSync(sync: { syncedAt: string | null; isSyncing: boolean }, now: string): string {
  if (sync.isSyncing) return 'Syncing…';
  if (sync.syncedAt === null) return 'Not synced yet';
  if (differenceInMinutes(now, sync.syncedAt) < 1) return 'Last synced just now';
  return `Last synced ${formatDistanceStrict(sync.syncedAt, now, { roundingMethod: 'floor' })} ago`;
}

export function describeMonth({ startsOn, totals }: CommissionMonth): string {
  const amounts = `${formatCents(totals.closedCents)} closed, ${formatCents(totals.pendingCents)} pending`;
  return `${formatDate(startsOn, 'monthYear')}: ${amounts}`;
}

export function getCommissionTitle({ address, externalId }: CommissionEntry): string {
  return address ?? `Commission ${externalId}`;
}
