import type { MutationInput } from '@/offline/queuedMutation';

/** Builds a mutation of the records that `createFakeRecordServer` serves. */
export function buildMutationInput(
  operation: MutationInput['operation'],
  recordId: string,
  title = '',
  overrides: Partial<MutationInput> = {},
): MutationInput {
  return {
    recordType: 'deadline',
    recordId,
    operation,
    path: operation === 'create' ? '/records' : `/records/${recordId}`,
    values: operation === 'create' ? { id: recordId, title } : { title },
    baseUpdatedAt: null,
    title,
    summary: `Rename to ${title}`,
    queryKeyRoots: [],
    ...overrides,
  };
}
