import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import {
  getAccountingConnection,
  getCommissionSummary,
  listCommissions,
  requestCommissionSync,
} from '@/api/generated/api';
import type { ListCommissionsParams } from '@/api/generated/api.schemas';
import { useSocketInvalidation } from '@/api/socket';
import { usePagedQuery } from '@/api/usePagedQuery';
import { showError } from '@/components/ui';

// Covers a sync that someone else started, whose event may not be addressed to this member.
const SYNC_POLL_INTERVAL_MS = 2000;

export const commissionKeys = {
  all: ['commissions'],
  summary: (onlyOwn: boolean) => ['commissions', 'summary', { onlyOwn }],
  list: (filter: ListCommissionsParams) => ['commissions', 'list', filter],
  connection: ['commissions', 'connection'],
} as const;

function getPollInterval(data: { isSyncing: boolean } | undefined): number | false {
  return data?.isSyncing ? SYNC_POLL_INTERVAL_MS : false;
}

export function useCommissionSummaryQuery(onlyOwn = false) {
  return useQuery({
    queryKey: commissionKeys.summary(onlyOwn),
    queryFn: () => getCommissionSummary({ onlyOwn }),
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

export function useCommissionsQuery(filter: ListCommissionsParams) {
  return usePagedQuery(commissionKeys.list(filter), (cursor) => listCommissions({ ...filter, cursor }));
}

export function useAccountingConnectionQuery() {
  return useQuery({
    queryKey: commissionKeys.connection,
    queryFn: () => getAccountingConnection(),
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });
}

/** Returns a function that asks the server to read the feed, and then refetches. */
export function useSyncRequest(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    await requestCommissionSync().catch((error: unknown) => showError(error));
    await queryClient.invalidateQueries({ queryKey: commissionKeys.all });
  };
}

/** Keeps cached commissions current for as long as the login lasts, and drops them when the feature is off. */
export function useCommissionSync(): void {
  const queryClient = useQueryClient();
  const isEnabled = useCurrentUser().brokerage.features.commissions;
  useSocketInvalidation('commission:synced', commissionKeys.all, ['home']);
  useSocketInvalidation('member:changed', ['home']);
  useEffect(() => {
    if (!isEnabled) queryClient.removeQueries({ queryKey: commissionKeys.all });
  }, [isEnabled, queryClient]);
}
