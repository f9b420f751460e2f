import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';

import {
  Banner,
  Button,
  FigureTiles,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StackHeader,
  SummaryCard,
  Text,
  ValueRow,
} from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';

import { OfferActionSheet } from '../components/OfferActionSheet';
import { OfferBoundary, type OfferProps } from '../components/OfferBoundary';
import { getOfferTag, isOfferOpen } from '../offerStatus';

export function ReceivedOfferScreen() {
  return <OfferBoundary>{(props) => <OfferView {...props} />}</OfferBoundary>;
}

function OfferView({ offer, overview: { transaction, comparison } }: OfferProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, status, terms, netCents, documentId } = offer;
  const path = `/transactions/${transaction.id}`;
  const hasContract = status === 'accepted' || status === 'terminated';

  function renderFooter() {
    if (hasContract)
      return <Button label="See the contract" onPress={() => router.dismissTo(`${path}?tab=contract`)} />;
    if (!isOfferOpen(offer) || transaction.status !== 'listing') return null;
    return (
      <Button label="Accept this offer" onPress={() => router.push(`${path}/received-offers/${id}/accept`)} />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={offer.buyerLabel}
          subtitle={transaction.address}
          action={
            !hasContract && (
              <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
            )
          }
        />
      }
      footer={renderFooter()}
    >
      <SummaryCard
        label={`${getOfferTag(offer).label} offer`}
        sentence={`${offer.financingLabel}, closing ${formatDate(terms.closeDate, 'long')}, with ${formatCents(terms.earnestCents)} in earnest money.`}
      >
        <FigureTiles
          figures={[
            { label: 'Price', value: formatCents(terms.priceCents) },
            {
              label: 'Estimated net',
              value: formatCents(netCents),
              color: netCents < 0 ? 'negative' : undefined,
            },
          ]}
        />
      </SummaryCard>
      {isOfferOpen(offer) && transaction.status === 'under_contract' && (
        <Banner
          title="The listing is under contract"
          message="This offer can be accepted if that contract ends."
        />
      )}
      {offer.warnings.map((warning) => (
        <Banner key={warning} tone="warning" title={warning} />
      ))}
      {documentId && (
        <ListGroup>
          <ListRow
            title="Read the offer"
            leading={<IconTile icon={FileText} />}
            onPress={() => router.push(`/documents/${documentId}`)}
          />
        </ListGroup>
      )}
      <Section title="What the seller keeps">
        <ListGroup>
          <ValueRow label="Price" value={formatCents(terms.priceCents)} />
          {offer.deductions
            .filter(({ amountCents }) => amountCents > 0)
            .map(({ label, amountCents }) => (
              <ValueRow key={label} label={label} value={`−${formatCents(amountCents)}`} />
            ))}
          <ValueRow
            label="Estimated net"
            value={formatCents(netCents)}
            valueColor={netCents < 0 ? 'negative' : 'positive'}
          />
        </ListGroup>
        <Text variant="caption">{comparison.netNote}</Text>
      </Section>
      <Section title="Terms">
        <ListGroup>
          {offer.termLines.map(({ field, label, text }) => (
            <ValueRow key={field} label={label} value={text ?? ''} />
          ))}
        </ListGroup>
      </Section>
      {isMenuOpen && (
        <OfferActionSheet transactionId={transaction.id} offer={offer} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
