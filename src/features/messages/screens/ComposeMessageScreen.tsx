import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { z } from 'zod';

import { ClientMessageInputKind } from '@/api/generated/api.schemas';
import { EmptyState, QueryBoundary, QueryFallback, Screen, StackHeader } from '@/components/ui';
import { getPartiesQueryOptions } from '@/features/contacts';

import { MessageComposer } from '../components/MessageComposer';
import { useReviewLinkQuery } from '../hooks/messageQueries';
import { MESSAGE_KINDS } from '../messageDisplay';

const paramsSchema = z.object({
  transactionId: z.string(),
  kind: z.enum(ClientMessageInputKind).catch('reminder'),
  side: z.string().optional(),
  vendorIds: z.string().default(''),
});

export function ComposeMessageScreen() {
  const { transactionId, kind, side, vendorIds } = paramsSchema.parse(useLocalSearchParams());
  const partiesQuery = useQuery(getPartiesQueryOptions(transactionId));
  const reviewLinkQuery = useReviewLinkQuery();
  const parties = partiesQuery.data ?? [];
  const defaultParty = parties.find(({ role }) => role === side) ?? parties[0];

  if (defaultParty && reviewLinkQuery.data) {
    return (
      <MessageComposer
        transactionId={transactionId}
        kind={kind}
        parties={parties}
        defaultParty={defaultParty}
        vendorIds={vendorIds.split(',').filter(Boolean)}
        reviewUrl={reviewLinkQuery.data.url}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={MESSAGE_KINDS[kind].label} />}>
      <QueryBoundary query={partiesQuery}>
        {() =>
          defaultParty ? (
            <QueryFallback query={reviewLinkQuery} />
          ) : (
            <EmptyState
              icon={UserRoundPlus}
              title="Nobody to send to yet"
              message="Add your client to this transaction first."
              action={{
                label: 'Go to contacts',
                onPress: () => router.push(`/transactions/${transactionId}?tab=contacts`),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
