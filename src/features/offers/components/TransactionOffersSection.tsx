import FilePenLine from 'lucide-react-native/icons/file-pen-line';

import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { useNow } from '@/lib/useNow';

import { useOffersQuery } from '../hooks/offerQueries';
import { startOffer } from '../navigation';
import { OfferRow } from './OfferRow';

interface TransactionOffersSectionProps {
  transactionId: string;
  canWriteOffer: boolean;
}

/** The offers of a buyer-side transaction, or the way to write its first. */
export function TransactionOffersSection({ transactionId, canWriteOffer }: TransactionOffersSectionProps) {
  const now = useNow();
  const offers = useOffersQuery({ transactionId }).data;
  if (!offers) return null;
  const hasLiveOffer = offers.some(({ status }) => status !== 'terminated');
  return (
    <ListGroup>
      {offers.map((offer) => (
        <OfferRow
          key={offer.id}
          offer={offer}
          now={now}
          title={offer.priceCents ? `Offer of ${formatCents(offer.priceCents)}` : 'Offer'}
        />
      ))}
      {canWriteOffer && !hasLiveOffer && (
        <ListRow
          title="Write an offer"
          subtitle="Filled in from this transaction and the MLS"
          leading={<IconTile icon={FilePenLine} />}
          onPress={() => startOffer({ transactionId })}
        />
      )}
    </ListGroup>
  );
}
