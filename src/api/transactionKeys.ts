/** The query keys of transactions, shared by the features that fill a transaction's tabs. */
export const transactionKeys = {
  all: ['transactions'] as const,
  list: (filter: object) => ['transactions', 'list', filter] as const,
  counts: (filter: object) => ['transactions', 'counts', filter] as const,
  detail: (transactionId: string) => ['transactions', 'detail', transactionId] as const,
  child: (transactionId: string, resourceName: string) =>
    ['transactions', resourceName, transactionId] as const,
};
