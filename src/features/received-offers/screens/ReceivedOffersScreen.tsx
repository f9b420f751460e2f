import { router, useLocalSearchParams } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';

import type { ReceivedOfferOverview } from '@/api/generated/api.schemas';
import {
  Button,
  DetailSkeleton,
  EmptyState,
  QueryBoundary,
  Screen,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { formatCents } from '@/lib/money';

import { OfferCard } from '../components/OfferCard';
import { SellerCostsRow } from '../components/SellerCostsRow';
import { useReceivedOffersQuery } from '../hooks/useReceivedOffersQuery';

export function ReceivedOffersScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useReceivedOffersQuery(transactionId);
  const transaction = query.data?.transaction;
  const takesOffers = transaction?.status === 'listing' || transaction?.status === 'under_contract';
  return (
    <Screen
      header={<StackHeader title="Offers received" subtitle={transaction?.address} />}
      footer={
        takesOffers && (
          <Button
            icon={Plus}
            label="Record an offer"
            onPress={() => router.push(`/transactions/${transactionId}/received-offers/new`)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(overview) => <OfferList overview={overview} />}
      </QueryBoundary>
    </Screen>
  );
}

function OfferList({ overview }: { overview: ReceivedOfferOverview }) {
  const { transaction, offers, comparison } = overview;
  if (offers.length === 0) {
    return (
      <EmptyState
        icon={Inbox}
        title="No offers yet"
        message="Record each offer as it arrives to see what the seller would keep."
      />
    );
  }
  return (
    <>
      <SummaryCard
        label={
          transaction.status === 'listing' ? `Listed at ${formatCents(transaction.priceCents)}` : 'Offers'
        }
        sentence={comparison.summary}
      >
        {comparison.offerIds.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon={Columns3}
            label={comparison.offerIds.length > 1 ? 'Compare side by side' : 'See the net sheet'}
            onPress={() => router.push(`/transactions/${transaction.id}/received-offers/compare`)}
          />
        )}
      </SummaryCard>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} transaction={transaction} />
      ))}
      <SellerCostsRow overview={overview} />
    </>
  );
}
