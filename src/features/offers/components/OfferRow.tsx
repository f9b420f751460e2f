import type { OfferSummary } from '@/api/generated/api.schemas';
import { ListRow, Tag } from '@/components/ui';

import { openOffer } from '../navigation';
import { describeBuyers, describeNextEvent, getOfferAddress, STATUS_TAGS } from '../offerText';

interface OfferRowProps {
  offer: OfferSummary;
  now: string;
  /** The address by default. */
  title?: string;
}

export function OfferRow({ offer, now, title = getOfferAddress(offer) }: OfferRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={describeNextEvent(offer, now) ?? describeBuyers(offer)}
      trailing={<Tag {...STATUS_TAGS[offer.status]} />}
      onPress={() => openOffer(offer.id)}
    />
  );
}
