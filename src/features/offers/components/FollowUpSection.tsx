import Ban from 'lucide-react-native/icons/ban';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';

import type { OfferDetail } from '@/api/generated/api.schemas';
import { Button, IconTile, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { useOfferActions } from '../hooks/useOfferActions';
import { openOffer, openWriter, startOffer } from '../navigation';
import { getOfferAddress, STATUS_TAGS } from '../offerText';

const ENDED_STATUSES: OfferDetail['status'][] = ['rejected', 'withdrawn', 'expired', 'terminated'];

/** What to do after losing or winning. */
export function FollowUpSection({ offer }: { offer: OfferDetail }) {
  if (ENDED_STATUSES.includes(offer.status)) return <NextSteps offer={offer} />;
  return offer.otherOpenOffers.length > 0 ? <OtherOffers offer={offer} /> : null;
}

function NextSteps({ offer }: { offer: OfferDetail }) {
  const actions = useOfferActions();
  const { transactionId } = offer;
  return (
    <Section title="What’s next">
      <ListGroup>
        <ListRow
          title="Same terms, another home"
          subtitle="Start the next offer from this one"
          leading={<IconTile icon={CopyPlus} />}
          onPress={() => startOffer({ sourceOfferId: offer.id })}
        />
        {offer.isEditable && (
          <ListRow
            title="Revise and try again"
            subtitle="A new version for the same home"
            leading={<IconTile icon={Pencil} />}
            onPress={() => openWriter(offer.id)}
          />
        )}
        {offer.canCancelTransaction && transactionId && (
          <ListRow
            title="Cancel the transaction"
            subtitle="Your buyers are done with this home"
            leading={<IconTile icon={Ban} color="negative" />}
            onPress={() => actions.cancelTransaction(transactionId)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function OtherOffers({ offer }: { offer: OfferDetail }) {
  const actions = useOfferActions();
  return (
    <Section title="Withdraw their other offers">
      <Text variant="caption">If another seller accepts too, your buyers would be bound to two homes.</Text>
      <ListGroup>
        {offer.otherOpenOffers.map((other) => (
          <ListRow
            key={other.id}
            title={getOfferAddress(other)}
            subtitle={joinFacts(formatCents(other.priceCents ?? 0), STATUS_TAGS[other.status].label)}
            onPress={() => openOffer(other.id)}
            action={
              <Button
                variant="link"
                label="Withdraw"
                accessibilityLabel={`Withdraw the offer on ${getOfferAddress(other)}`}
                disabled={actions.isPending}
                onPress={() => actions.withdrawOffer(other)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
