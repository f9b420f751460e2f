import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';

import type { ReceivedOfferDetail } from '@/api/generated/api.schemas';
import { IconTile, ListGroup, ListRow } from '@/components/ui';
import { joinFacts } from '@/lib/text';

import { useReceivedOffersQuery } from '../hooks/useReceivedOffersQuery';
import { getOfferTag } from '../offerStatus';

/** Returns `2 open · 1 backup`. */
function countByStatus(offers: ReceivedOfferDetail[]): string {
  const labels = offers.map((offer) => getOfferTag(offer).label.toLowerCase());
  return joinFacts(
    ...[...new Set(labels)].map((label) => `${labels.filter((other) => other === label).length} ${label}`),
  );
}

/** Opens a listing's offers from its transaction. */
export function ReceivedOffersRow({ transaction }: { transaction: { id: string; status: string } }) {
  const offers = useReceivedOffersQuery(transaction.id).data?.offers ?? [];
  if (offers.length === 0 && transaction.status !== 'listing' && transaction.status !== 'under_contract')
    return null;
  return (
    <ListGroup>
      <ListRow
        title="Offers received"
        subtitle={countByStatus(offers) || 'Record and compare offers'}
        leading={<IconTile icon={Inbox} />}
        onPress={() => router.push(`/transactions/${transaction.id}/received-offers`)}
      />
    </ListGroup>
  );
}
