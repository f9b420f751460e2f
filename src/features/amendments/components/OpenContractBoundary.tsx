import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import type { ContractOverview, CurrentContract } from '@/api/generated/api.schemas';
import { EmptyState, QueryFallback, Screen, StackHeader } from '@/components/ui';

import { useContractQuery } from '../hooks/useContractQuery';

export type OpenContract = ContractOverview & { contract: CurrentContract };

interface OpenContractBoundaryProps {
  title: string;
  children: (overview: OpenContract) => ReactNode;
}

/** Renders a form that needs the route's transaction to be under contract, or says why it cannot. */
export function OpenContractBoundary({ title, children }: OpenContractBoundaryProps) {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useContractQuery(transactionId);
  const { data } = query;
  if (data?.contract && data.transaction.status === 'under_contract') {
    return children({ ...data, contract: data.contract });
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      {data ? (
        <EmptyState icon={FileX} iconColor="foregroundMuted" title="This isn’t under contract" />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
