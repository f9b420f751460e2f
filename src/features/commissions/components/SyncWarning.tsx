import { router } from 'expo-router';

import { useCurrentUser } from '@/api/currentUser';
import type { CommissionSummary } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui';
import { formatInstant } from '@/lib/dates';

import { isStale } from '../descriptions';

export function SyncWarning({ summary, now }: { summary: CommissionSummary; now: string }) {
  const { role, office } = useCurrentUser();
  const { syncedAt, hasSyncFailed } = summary;
  if (syncedAt === null || !(hasSyncFailed || isStale(syncedAt, now))) return null;
  return (
    <Banner
      tone="warning"
      title={isStale(syncedAt, now) ? 'These figures may be out of date' : 'The last sync didn’t finish'}
      message={`They last came from accounting ${formatInstant(syncedAt, office.timezone)}.`}
      action={
        role === 'admin' ? { label: 'Review', onPress: () => router.push('/admin/accounting') } : undefined
      }
    />
  );
}
