import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';

import type { ReceivedOfferOverview, TransactionOverview } from '@/api/generated/api.schemas';
import { Button, Card, EmptyState, QueryBoundary, Text } from '@/components/ui';
import { useIsOnline } from '@/offline/useIsOnline';

import { OfferCard } from './OfferCard';
import { SellerCostsRow } from './SellerCostsRow';
import { useReceivedOffersQuery } from '../hooks/useReceivedOffersQuery';

interface TransactionProps {
  transaction: Pick<TransactionOverview, 'id'>;
}

export function ReceivedOffersTab({ transaction }: TransactionProps) {
  const query = useReceivedOffersQuery(transaction.id);
  return <QueryBoundary query={query}>{(overview) => <OfferList overview={overview} />}</QueryBoundary>;
}

export function RecordOfferButton({ transaction }: TransactionProps) {
  const isOnline = useIsOnline();
  return (
    <Button
      icon={Plus}
      label="Record an offer"
      disabled={!isOnline}
      onPress={() => router.push(`/transactions/${transaction.id}/received-offers/new`)}
    />
  );
}

function OfferList({ overview }: { overview: ReceivedOfferOverview }) {
  const { transaction, offers, comparison } = overview;
  if (offers.length === 0) {
    return (
      <EmptyState
        icon={Inbox}
        title="No offers recorded"
        message="Record each offer as it arrives to see what the seller would keep."
      />
    );
  }
  return (
    <>
      {comparison.offerIds.length > 0 && (
        <Card>
          <Text variant="bodyStrong">{comparison.summary}</Text>
          <Button
            compact
            variant="secondary"
            icon={Columns3}
            label={comparison.offerIds.length > 1 ? 'Compare side by side' : 'See the net sheet'}
            onPress={() => router.push(`/transactions/${transaction.id}/received-offers/compare`)}
          />
        </Card>
      )}
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} transaction={transaction} />
      ))}
      <SellerCostsRow overview={overview} />
    </>
  );
}
