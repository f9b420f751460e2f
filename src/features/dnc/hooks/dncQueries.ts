import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '@/api/currentUser';
import {
  getDncNationalList,
  listOwnDncInquiries,
  searchDncEntries,
  searchDncInquiries,
} from '@/api/generated/api';
import type { DncImport, DncInquirySearchInput } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';

const IMPORT_POLL_INTERVAL_MS = 1000;

const dncKeys = {
  all: ['dnc'] as const,
  ownInquiries: ['dnc', 'inquiries', 'own'] as const,
  inquiries: (search: DncInquirySearchInput) => ['dnc', 'inquiries', search] as const,
  entries: (search: string) => ['dnc', 'entries', search] as const,
  nationalList: ['dnc', 'national-list'] as const,
};

export function isImportRunning(dncImport: DncImport | null | undefined): boolean {
  return dncImport?.status === 'queued' || dncImport?.status === 'processing';
}

export function useOwnInquiriesQuery() {
  return usePagedQuery(dncKeys.ownInquiries, (cursor) => listOwnDncInquiries({ cursor }));
}

export function useInquiriesQuery(search: DncInquirySearchInput) {
  return usePagedQuery(dncKeys.inquiries(search), (cursor) => searchDncInquiries({ ...search, cursor }), {
    meta: { persist: !Object.values(search).some(Boolean) },
  });
}

export function useEntriesQuery(search: string) {
  return usePagedQuery(dncKeys.entries(search), (cursor) => searchDncEntries({ search, cursor }), {
    meta: { persist: search === '' },
  });
}

export function useNationalListQuery() {
  const { role } = useCurrentUser();
  return useQuery({
    queryKey: dncKeys.nationalList,
    queryFn: () => getDncNationalList(),
    enabled: role !== 'agent',
    refetchInterval: ({ state }) => isImportRunning(state.data?.latestImport) && IMPORT_POLL_INTERVAL_MS,
  });
}

export function useRefetchDnc() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: dncKeys.all });
}
