import { router } from 'expo-router';

import type { ReceivedOfferDetail, TransactionContext } from '@/api/generated/api.schemas';
import { Card, Column, Row, Tag, Text } from '@/components/ui';
import { formatDate, formatInstant } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { getOfferTag } from '../offerStatus';

export function OfferCard({
  offer,
  transaction,
}: {
  offer: ReceivedOfferDetail;
  transaction: TransactionContext;
}) {
  const { priceCents, escalationCapCents, closeDate, expiresAt } = offer.terms;
  return (
    <Card onPress={() => router.push(`/transactions/${transaction.id}/received-offers/${offer.id}`)}>
      <Column gap="none">
        <Row justify="space-between" align="flex-start">
          <Text variant="subheading">{offer.buyerLabel}</Text>
          <Tag {...getOfferTag(offer)} />
        </Row>
        <Text variant="caption">{joinFacts(offer.financingLabel, `Closes ${formatDate(closeDate)}`)}</Text>
      </Column>
      <Row wrap justify="space-between">
        <Column gap="none">
          <Text variant="figure">{formatCents(priceCents)}</Text>
          <Text variant="caption">
            {escalationCapCents ? `Up to ${formatCents(escalationCapCents)}` : 'Price'}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="figure" color={offer.netCents < 0 ? 'negative' : undefined}>
            {formatCents(offer.netCents)}
          </Text>
          <Text variant="caption">Estimated net</Text>
        </Column>
      </Row>
      {offer.status === 'pending' && expiresAt ? (
        <Text variant="captionMedium" color={offer.isExpired ? 'negative' : 'warning'}>
          {offer.isExpired ? 'Expired' : 'Expires'} {formatInstant(expiresAt, transaction.timezone)}
        </Text>
      ) : null}
    </Card>
  );
}
