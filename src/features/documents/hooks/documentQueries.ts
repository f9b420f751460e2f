import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { getTransactionDocument, listTransactionDocuments } from '@/api/generated/api';
import type { TransactionDocument } from '@/api/generated/api.schemas';

const documentKeys = {
  lists: ['documents', 'list'] as const,
  list: (transactionId: string, archived: boolean) =>
    ['documents', 'list', transactionId, { archived }] as const,
  detail: (documentId: string) => ['documents', 'detail', documentId] as const,
};

async function fetchAllDocuments(transactionId: string, archived: boolean): Promise<TransactionDocument[]> {
  const documents: TransactionDocument[] = [];
  let cursor: string | null | undefined;
  do {
    const page = await listTransactionDocuments(transactionId, { archived, cursor });
    documents.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return documents;
}

/** Loads the whole list, newest first, so that all of it is readable offline. */
export function documentsQueryOptions(transactionId: string, { archived = false } = {}) {
  return queryOptions({
    queryKey: documentKeys.list(transactionId, archived),
    queryFn: () => fetchAllDocuments(transactionId, archived),
  });
}

/** Shows the document from a cached list until its own request answers. */
export function useDocumentQuery(documentId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: documentKeys.detail(documentId),
    queryFn: () => getTransactionDocument(documentId),
    placeholderData: () =>
      queryClient
        .getQueriesData<TransactionDocument[]>({ queryKey: documentKeys.lists })
        .flatMap(([, documents]) => documents ?? [])
        .find(({ id }) => id === documentId),
  });
}
