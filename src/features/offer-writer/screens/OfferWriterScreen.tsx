import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useCurrentUser } from '@/api/currentUser';
import { DetailSkeleton, QueryFallback, Screen, StackHeader } from '@/components/ui';

import { OfferWriter } from '../components/OfferWriter';
import { readUnsentEdits } from '../draft/unsentEdits';
import { getDraftQueryOptions } from '../hooks/useDraftEditor';

export function OfferWriterScreen() {
  const { offerId, isNew } = useLocalSearchParams<{ offerId: string; isNew?: string }>();
  const userId = useCurrentUser().id;
  const draftQuery = useQuery(getDraftQueryOptions(offerId));
  const unsentEditsQuery = useQuery({
    queryKey: ['unsent-offer-edits', offerId],
    queryFn: () => readUnsentEdits(userId, offerId),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });

  if (draftQuery.data && unsentEditsQuery.isSuccess) {
    return (
      <OfferWriter
        key={offerId}
        draft={draftQuery.data}
        unsentEdits={unsentEditsQuery.data}
        isNew={isNew === 'true'}
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Offer" backStyle="close" />}>
      <QueryFallback query={draftQuery.data ? unsentEditsQuery : draftQuery} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}
