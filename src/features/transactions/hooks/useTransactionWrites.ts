import { randomUUID } from 'expo-crypto';

import { useCurrentUser } from '@/api/currentUser';
import type { TransactionInput, TransactionOverview } from '@/api/generated/api.schemas';
import { showSuccess } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { useMutationQueue } from '@/offline/useMutationQueue';

import { getChanges, type TransactionValues } from '../transactionForm';

const QUERY_KEY_ROOTS = ['transactions', 'deadlines', 'offers', 'home'];
const QUEUED_MESSAGE = 'Saved on this phone';

/** The writes that go through the offline queue. */
export function useTransactionWrites() {
  const queue = useMutationQueue();
  const user = useCurrentUser();

  /** Returns the new transaction's ID. */
  async function createTransaction(formValues: TransactionValues): Promise<string> {
    const { address, city, stateCode, postalCode, mlsNumber, side, priceCents } = formValues;
    const id = randomUUID();
    const outcome = await queue.submit({
      recordType: 'transaction',
      operation: 'create',
      recordId: id,
      path: '/transactions',
      values: {
        id,
        address,
        city,
        stateCode,
        postalCode,
        mlsNumber,
        side,
        priceCents,
      } satisfies TransactionInput,
      displayValues: {
        ownerId: user.id,
        ownerName: user.name,
        stateCode: stateCode ?? user.office.stateCode,
        timezone: user.office.timezone,
      },
      baseUpdatedAt: null,
      title: address,
      summary: `Create the transaction at ${formatCents(priceCents)}`,
      queryKeyRoots: QUERY_KEY_ROOTS,
    });
    showSuccess(outcome === 'synced' ? 'Transaction created' : QUEUED_MESSAGE);
    return id;
  }

  /** `base` is the version that the form opened with. A conflict shows on the transaction's screen. */
  async function updateTransaction(base: TransactionOverview, formValues: TransactionValues): Promise<void> {
    const { values, summary } = getChanges(base, formValues);
    if (Object.keys(values).length === 0) return;
    const outcome = await queue.submit({
      recordType: 'transaction',
      operation: 'update',
      recordId: base.id,
      path: `/transactions/${base.id}`,
      values,
      baseUpdatedAt: base.updatedAt || null,
      title: base.address,
      summary,
      queryKeyRoots: QUERY_KEY_ROOTS,
    });
    if (outcome !== 'conflict') showSuccess(outcome === 'synced' ? 'Changes saved' : QUEUED_MESSAGE);
  }

  return { createTransaction, updateTransaction };
}
