import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { currentUserQueryOptions } from '@/api/currentUser';
import { useLoginStore } from '@/api/login';
import { useSocketConnection, useSocketInvalidation } from '@/api/socket';
import { DetailSkeleton, QueryFallback, Screen } from '@/components/ui';
import { InactiveSubscriptionScreen } from '@/features/auth';
import { useCommissionSync } from '@/features/commissions';
import { useDeadlineSync } from '@/features/deadlines';
import { useOfferSync } from '@/features/offers';
import { useEmergencyContactSync } from '@/features/roster';
import { useShowingSync } from '@/features/showings';
import { useOfflineTransactions } from '@/features/transactions';
import { MutationQueueProvider } from '@/offline/MutationQueueProvider';
import { UserQueryProvider } from '@/offline/UserQueryProvider';

import { useStackOptions } from '../hooks/useStackOptions';

export function SignedInLayout() {
  const userId = useLoginStore((state) => state.login?.userId);
  const isSubscriptionInactive = useLoginStore((state) => state.isSubscriptionInactive);
  if (userId === undefined) return null;
  if (isSubscriptionInactive) return <InactiveSubscriptionScreen />;
  return (
    <UserQueryProvider key={userId} userId={userId}>
      <MutationQueueProvider userId={userId}>
        <CurrentUserGate />
      </MutationQueueProvider>
    </UserQueryProvider>
  );
}

function CurrentUserGate() {
  const currentUserQuery = useQuery(currentUserQueryOptions);
  if (currentUserQuery.data) return <SignedInStack />;
  return (
    <Screen>
      <QueryFallback query={currentUserQuery} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}

/** Also runs what lasts as long as the login. */
function SignedInStack() {
  const stackOptions = useStackOptions();
  useSocketConnection();
  useSocketInvalidation('member:changed', currentUserQueryOptions.queryKey);
  useDeadlineSync();
  useOfferSync();
  useCommissionSync();
  useEmergencyContactSync();
  useShowingSync();
  useOfflineTransactions();
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
