import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import {
  getRosterProfile,
  getRosterSummary,
  listReferrals,
  listRosterMembers,
  searchRosterMembers,
} from '@/api/generated/api';
import type { RosterProfile } from '@/api/generated/api.schemas';
import { useSocketInvalidation } from '@/api/socket';
import { usePagedQuery } from '@/api/usePagedQuery';

export const rosterKeys = {
  all: ['roster'],
  summary: ['roster', 'summary'],
  members: (search: string, officeId: string | undefined) => ['roster', 'members', { search, officeId }],
  profiles: ['roster', 'profile'],
  profile: (memberId: string) => ['roster', 'profile', memberId],
  referrals: ['roster', 'referrals'],
} as const;

export function useRosterSummaryQuery() {
  return useQuery({ queryKey: rosterKeys.summary, queryFn: () => getRosterSummary() });
}

export function useRosterQuery(search: string, officeId: string | undefined) {
  return usePagedQuery(
    rosterKeys.members(search, officeId),
    (cursor) =>
      search ? searchRosterMembers({ search, officeId, cursor }) : listRosterMembers({ officeId, cursor }),
    { meta: { persist: !search } },
  );
}

export function useRosterProfileQuery(memberId: string) {
  return useQuery({ queryKey: rosterKeys.profile(memberId), queryFn: () => getRosterProfile(memberId) });
}

export function useReferralsQuery() {
  return usePagedQuery(rosterKeys.referrals, (cursor) => listReferrals({ cursor }));
}

/** Refetches profiles when the brokerage's features change, and clears cached emergency contacts that are off. */
export function useEmergencyContactSync(): void {
  const queryClient = useQueryClient();
  const isEnabled = useCurrentUser().brokerage.features.emergencyContacts;
  useSocketInvalidation('member:changed', rosterKeys.all);
  useEffect(() => {
    if (isEnabled) return;
    queryClient.setQueriesData<RosterProfile>({ queryKey: rosterKeys.profiles }, (profile) =>
      profile?.emergencyContact ? { ...profile, emergencyContact: null } : undefined,
    );
  }, [isEnabled, queryClient]);
}
