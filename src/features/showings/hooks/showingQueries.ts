import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getShowing, getShowingFees, getShowingOverview, listShowingHistory } from '@/api/generated/api';
import type { ShowingOverview, ShowingRole } from '@/api/generated/api.schemas';
import { useSocketInvalidation } from '@/api/socket';
import { usePagedQuery } from '@/api/usePagedQuery';

export const showingKeys = {
  all: ['showings'],
  overview: ['showings', 'overview'],
  getHistory: (role: ShowingRole) => ['showings', 'history', role],
  getDetail: (showingId: string) => ['showings', 'detail', showingId],
  getFees: (month: string) => ['showings', 'fees', month],
};

export function useShowingSync(): void {
  useSocketInvalidation('showing:offered', showingKeys.all, ['home']);
  useSocketInvalidation('showing:taken', showingKeys.all, ['home']);
  useSocketInvalidation('showing:changed', showingKeys.all, ['home']);
}

export function useShowingOverviewQuery() {
  return useQuery({ queryKey: showingKeys.overview, queryFn: () => getShowingOverview() });
}

export function useShowingHistoryQuery(role: ShowingRole) {
  return usePagedQuery(showingKeys.getHistory(role), (cursor) => listShowingHistory({ role, cursor }));
}

/** Starts from the overview's copy, so that an accepted showing opens without a connection. */
export function useShowingQuery(showingId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: showingKeys.getDetail(showingId),
    queryFn: () => getShowing(showingId),
    initialData: () =>
      queryClient
        .getQueryData<ShowingOverview>(showingKeys.overview)
        ?.activeShowings.find((showing) => showing.id === showingId),
    initialDataUpdatedAt: 0,
  });
}

/** `month` is `yyyy-MM`. */
export function useShowingFeesQuery(month: string) {
  return useQuery({ queryKey: showingKeys.getFees(month), queryFn: () => getShowingFees({ month }) });
}
