import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';

import { useCurrentUser } from '@/api/currentUser';
import type { OfferSummary } from '@/api/generated/api.schemas';
import { Card, Column, Divider, Icon, Row, Text } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import { openOffer } from '../navigation';
import { describeNextEvent } from '../offerText';
import { OfferProperty } from './OfferProperty';

export function OfferCard({ offer, now }: { offer: OfferSummary; now: string }) {
  const isOwn = useCurrentUser().id === offer.ownerId;
  const nextEvent = describeNextEvent(offer, now);
  const note = joinFacts(nextEvent, !isOwn && offer.ownerName);
  const color = offer.turn === 'buyer' ? 'warning' : 'foregroundMuted';
  const eventIcon = offer.status === 'accepted' ? CalendarCheck : Clock;
  return (
    <Card onPress={() => openOffer(offer.id)}>
      <OfferProperty offer={offer} />
      {note ? (
        <>
          <Divider />
          <Row>
            <Icon icon={nextEvent ? eventIcon : UserRound} size={16} color={color} />
            <Column fill>
              <Text variant="captionMedium" color={color}>
                {note}
              </Text>
            </Column>
          </Row>
        </>
      ) : null}
    </Card>
  );
}
