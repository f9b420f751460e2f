import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/api/currentUser';
import {
  getBrokerageDetails,
  getManagedMember,
  getMemberAccountSummary,
  getSetupProgress,
  getSsoSettings,
  listAuditEntries,
  listIntegrationReports,
  listManagedMembers,
} from '@/api/generated/api';
import type { ListAuditEntriesParams, ListManagedMembersParams } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';

const adminKeys = {
  setup: ['admin', 'setup'],
  brokerage: ['admin', 'brokerage'],
  integrations: ['admin', 'integrations'],
  sso: ['admin', 'sso'],
  members: (filter: ListManagedMembersParams) => ['admin', 'members', filter],
  member: (memberId: string) => ['admin', 'member', memberId],
  memberAccount: (memberId: string) => ['admin', 'member', memberId, 'account'],
  auditLog: (filter: ListAuditEntriesParams) => ['admin', 'audit-log', filter],
} as const;

export function useSetupProgressQuery() {
  const isAdmin = useCurrentUser().role === 'admin';
  return useQuery({ queryKey: adminKeys.setup, queryFn: () => getSetupProgress(), enabled: isAdmin });
}

export function useBrokerageDetailsQuery() {
  return useQuery({ queryKey: adminKeys.brokerage, queryFn: () => getBrokerageDetails() });
}

export function useIntegrationReportsQuery() {
  return useQuery({
    queryKey: adminKeys.integrations,
    queryFn: () => listIntegrationReports(),
    staleTime: 0,
  });
}

export function useSsoSettingsQuery() {
  return useQuery({ queryKey: adminKeys.sso, queryFn: () => getSsoSettings(), meta: { persist: false } });
}

export function useMembersQuery(filter: ListManagedMembersParams) {
  return usePagedQuery(adminKeys.members(filter), (cursor) => listManagedMembers({ ...filter, cursor }), {
    meta: { persist: !filter.search },
  });
}

export function useMemberQuery(memberId: string) {
  return useQuery({
    queryKey: adminKeys.member(memberId),
    queryFn: () => getManagedMember(memberId),
    meta: { persist: false },
  });
}

export function useMemberAccountQuery(memberId: string) {
  return useQuery({
    queryKey: adminKeys.memberAccount(memberId),
    queryFn: () => getMemberAccountSummary(memberId),
    staleTime: 0,
  });
}

export function useAuditLogQuery(filter: ListAuditEntriesParams) {
  return usePagedQuery(adminKeys.auditLog(filter), (cursor) => listAuditEntries({ ...filter, cursor }), {
    meta: { persist: false },
  });
}

/** An administrative change can show on any screen, so it refetches everything that is mounted. */
export function useRefetchAll(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries();
}
