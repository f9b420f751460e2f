import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import {
  DetailSkeleton,
  EmptyState,
  navigateBack,
  QueryFallback,
  Screen,
  StackHeader,
} from '@/components/ui';

import { useRouteOfferQuery } from '../hooks/offerQueries';
import { findVersion } from '../offerVersions';

interface NegotiationBoundaryProps {
  title: string;
  /** `version` is the one that the seller most likely answered. */
  children: (offer: OfferDetail, version: OfferVersionDetail) => ReactNode;
}

/** Loads the route's offer for a screen that records an answer to it. */
export function NegotiationBoundary({ title, children }: NegotiationBoundaryProps) {
  const query = useRouteOfferQuery();
  const offer = query.data;
  const version = offer && findVersion(offer, offer.acceptableVersionIds[0]);
  if (offer && version) return children(offer, version);
  return (
    <Screen header={<StackHeader title={title} />}>
      {offer ? (
        <EmptyState
          icon={Lock}
          title="This offer isn’t waiting for an answer"
          action={{ label: 'Back to the offer', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
