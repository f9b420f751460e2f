import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ListOffersParams, OfferCounts } from '@/api/generated/api.schemas';
import {
  EmptyState,
  FilterChips,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  NoResults,
  type Option,
  PagedList,
  PropertyCardsSkeleton,
  Screen,
  TabHeader,
} from '@/components/ui';
import { useNow } from '@/lib/useNow';

import { OfferCard } from '../components/OfferCard';
import { useOfferCountsQuery, useOffersQuery } from '../hooks/offerQueries';
import { startOffer } from '../navigation';

type OfferGroup = ListOffersParams['group'];

function listFilterOptions(counts: OfferCounts | undefined): Option<OfferGroup>[] {
  const appendCount = (label: string, count = 0) => (count > 0 ? `${label} ${count}` : label);
  return [
    { value: undefined, label: 'All' },
    { value: 'awaiting_answer', label: appendCount('Awaiting', counts?.awaitingAnswer) },
    { value: 'drafts', label: appendCount('Not sent', counts?.drafts) },
    { value: 'accepted', label: appendCount('Accepted', counts?.accepted) },
    { value: 'ended', label: appendCount('Ended', counts?.ended) },
  ];
}

export function OffersScreen() {
  const now = useNow();
  const [group, setGroup] = useState<OfferGroup>();
  const query = useOffersQuery({ group });
  const counts = useOfferCountsQuery().data;

  const header = (
    <>
      <TabHeader
        title="Offers"
        actions={<IconButton variant="primary" icon={Plus} label="New offer" onPress={() => startOffer()} />}
      />
      <FilterChips options={listFilterOptions(counts)} value={group} onChange={setGroup} />
    </>
  );
  const buyerAgreementsLink = (
    <ListGroup>
      <ListRow
        title="Buyer agreements"
        subtitle="Sign one before the first tour"
        leading={<IconTile icon={Handshake} />}
        onPress={() => router.push('/buyer-agreements')}
      />
    </ListGroup>
  );
  const empty = group ? (
    <NoResults message="No offer has this status right now." />
  ) : (
    <EmptyState
      icon={FilePenLine}
      title="No offers yet"
      message="Start with an MLS number, and most of the offer fills itself in."
      action={{ icon: Plus, label: 'Write an offer', onPress: () => startOffer() }}
    />
  );

  return (
    <Screen scrolls={false} header={header}>
      <PagedList
        layout="cards"
        query={query}
        items={query.data}
        renderItem={(offer) => <OfferCard offer={offer} now={now} />}
        header={!group && buyerAgreementsLink}
        empty={empty}
        skeleton={<PropertyCardsSkeleton />}
      />
    </Screen>
  );
}
