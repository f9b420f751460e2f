import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getSecurityFactors, listDevices, listPasskeys } from '@/api/generated/api';
import { usePagedQuery } from '@/api/usePagedQuery';

const securityKeys = {
  all: ['security'],
  factors: ['security', 'factors'],
  passkeys: ['security', 'passkeys'],
  devices: ['security', 'devices'],
} as const;

export function useSecurityFactorsQuery() {
  return useQuery({ queryKey: securityKeys.factors, queryFn: () => getSecurityFactors() });
}

export function usePasskeysQuery() {
  return usePagedQuery(securityKeys.passkeys, (cursor) => listPasskeys({ cursor }));
}

export function useDevicesQuery() {
  return usePagedQuery(securityKeys.devices, (cursor) => listDevices({ cursor }));
}

export function useSecurityRefetch(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: securityKeys.all });
}
