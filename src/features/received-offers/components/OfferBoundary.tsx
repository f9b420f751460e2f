import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import type { ReceivedOfferDetail, ReceivedOfferOverview } from '@/api/generated/api.schemas';
import { DetailSkeleton, EmptyState, QueryFallback, Screen, StackHeader } from '@/components/ui';

import { useReceivedOffersQuery } from '../hooks/useReceivedOffersQuery';

export interface OfferProps {
  offer: ReceivedOfferDetail;
  overview: ReceivedOfferOverview;
}

/** Renders a screen for the route's offer once it has loaded, and every other state itself. */
export function OfferBoundary({ children }: { children: (props: OfferProps) => ReactNode }) {
  const { transactionId, receivedOfferId } = useLocalSearchParams<{
    transactionId: string;
    receivedOfferId: string;
  }>();
  const query = useReceivedOffersQuery(transactionId);
  const offer = query.data?.offers.find(({ id }) => id === receivedOfferId);
  if (query.data && offer) return children({ offer, overview: query.data });
  return (
    <Screen header={<StackHeader title="Offer" />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState icon={FileX} iconColor="foregroundMuted" title="This offer was deleted" />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
