import { Redirect, router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import {
  EmptyState,
  FilterChips,
  IconButton,
  QueryBoundary,
  RowsSkeleton,
  Screen,
  SkeletonBlock,
  StackHeader,
} from '@/components/ui';
import { useNow } from '@/lib/useNow';

import { CommissionList } from '../components/CommissionList';
import { SyncWarning } from '../components/SyncWarning';
import { describeSync } from '../descriptions';
import { useCommissionSummaryQuery, useSyncRequest } from '../hooks/commissionQueries';

const SUMMARY_CARD_HEIGHT = 330;
const SCOPE_OPTIONS = [
  { value: false, label: 'Whole brokerage' },
  { value: true, label: 'Only mine' },
];

export function CommissionsScreen() {
  return useCurrentUser().brokerage.features.commissions ? <Commissions /> : <Redirect href="/office" />;
}

function Commissions() {
  const isAdmin = useCurrentUser().role === 'admin';
  const now = useNow();
  const [onlyOwn, setOnlyOwn] = useState(false);
  const query = useCommissionSummaryQuery(onlyOwn);
  const requestSync = useSyncRequest();
  const hasSynced = Boolean(query.data?.syncedAt);

  return (
    <Screen
      scrolls={!hasSynced}
      onRefresh={requestSync}
      header={
        <StackHeader
          title="Commissions"
          subtitle={query.data && describeSync(query.data, now)}
          action={
            hasSynced && (
              <IconButton
                icon={RefreshCw}
                label="Sync now"
                disabled={query.data?.isSyncing}
                onPress={requestSync}
              />
            )
          }
        />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={SUMMARY_CARD_HEIGHT} />
            <RowsSkeleton rowCount={2} />
          </>
        }
      >
        {(summary) =>
          hasSynced ? (
            <CommissionList
              summary={summary}
              onlyOwn={onlyOwn}
              header={
                <>
                  <SyncWarning summary={summary} now={now} />
                  {isAdmin && <FilterChips options={SCOPE_OPTIONS} value={onlyOwn} onChange={setOnlyOwn} />}
                </>
              }
            />
          ) : (
            <EmptyState
              icon={Wallet}
              title="No commissions yet"
              message={
                isAdmin
                  ? 'Connect your accounting system or upload its export, and every agent sees their own.'
                  : 'They appear here once an admin connects your brokerage’s accounting.'
              }
              action={
                isAdmin
                  ? { label: 'Set up accounting', onPress: () => router.push('/admin/accounting') }
                  : undefined
              }
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
