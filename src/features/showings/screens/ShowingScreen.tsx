import { useLocalSearchParams } from 'expo-router';

import { DetailSkeleton, QueryBoundary, Screen, StackHeader } from '@/components/ui';
import { useNow } from '@/lib/useNow';

import { ShowingActions } from '../components/ShowingActions';
import { ShowingDetails } from '../components/ShowingDetails';
import { useShowingQuery } from '../hooks/showingQueries';
import { isActionable } from '../showingText';

export function ShowingScreen() {
  const { showingId } = useLocalSearchParams<{ showingId: string }>();
  const now = useNow();
  const query = useShowingQuery(showingId);
  return (
    <Screen
      header={<StackHeader title="Showing" />}
      onRefresh={query.refetch}
      offlineMessage="Answering or changing a showing needs a connection."
      footer={
        query.data && isActionable(query.data, now) && <ShowingActions showing={query.data} now={now} />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(showing) => <ShowingDetails showing={showing} now={now} />}
      </QueryBoundary>
    </Screen>
  );
}
