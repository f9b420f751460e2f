import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import type { TimelineDefaults, TransactionOverview } from '@/api/generated/api.schemas';
import { EmptyState, QueryFallback, Screen, StackHeader } from '@/components/ui';

import { useContractSetupQuery } from '../hooks/timelineQueries';

export interface ContractSetup {
  transaction: TransactionOverview;
  defaults: TimelineDefaults;
}

interface ContractScreenFrameProps {
  title: string;
  children: (setup: ContractSetup) => ReactNode;
}

/** Loads the route's transaction for a screen that sets its contract dates, and shows the states before that. */
export function ContractScreenFrame({ title, children }: ContractScreenFrameProps) {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useContractSetupQuery(transactionId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      {query.fetchStatus === 'paused' ? (
        <EmptyState
          icon={CloudOff}
          iconColor="foregroundMuted"
          title="This needs a connection"
          message="Dormer counts contract dates online. You can still add or edit a single deadline."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
