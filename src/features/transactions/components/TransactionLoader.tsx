import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getErrorCode } from '@/api/errors';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { DetailSkeleton, QueryFallback, Screen, StackHeader } from '@/components/ui';

import { useTransaction } from '../hooks/useTransaction';

const ERROR_MESSAGES = { not_found: 'This transaction was deleted, or it isn’t yours.' };

/** Renders `children` with the route's transaction, or a screen that says why there is none. */
export function TransactionLoader({
  children,
}: {
  children: (transaction: TransactionOverview) => ReactNode;
}) {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useTransaction(transactionId);
  if (query.data && getErrorCode(query.error) !== 'not_found') return children(query.data);
  return (
    <Screen header={<StackHeader />}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} errorMessages={ERROR_MESSAGES} />
    </Screen>
  );
}
