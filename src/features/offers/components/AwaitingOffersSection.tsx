import { router } from 'expo-router';

import type { OfferSummary } from '@/api/generated/api.schemas';
import { ListGroup, Section } from '@/components/ui';

import { OfferRow } from './OfferRow';

export function AwaitingOffersSection({ offers, now }: { offers: OfferSummary[]; now: string }) {
  if (offers.length === 0) return null;
  return (
    <Section
      title="Awaiting an answer"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all offers',
        onPress: () => router.navigate('/offers'),
      }}
    >
      <ListGroup>
        {offers.map((offer) => (
          <OfferRow key={offer.id} offer={offer} now={now} />
        ))}
      </ListGroup>
    </Section>
  );
}
