import { useQuery } from '@tanstack/react-query';

import { listCompanyDocuments, listFolders } from '@/api/generated/api';
import { usePagedQuery } from '@/api/usePagedQuery';

export function useFoldersQuery() {
  return useQuery({ queryKey: ['folders'], queryFn: async () => (await listFolders()).items });
}

/** A search covers every folder. */
export function useCompanyDocumentsQuery(folderId: string | undefined, search: string) {
  const filters = search ? { search } : { folderId };
  return usePagedQuery(
    ['company-documents', filters],
    (cursor) => listCompanyDocuments({ ...filters, cursor }),
    {
      meta: { persist: search === '' },
    },
  );
}
