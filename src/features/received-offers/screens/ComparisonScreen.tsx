import { useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ReceivedOfferOverview } from '@/api/generated/api.schemas';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  QueryBoundary,
  Row,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { spacing } from '@/theme';

import { type ComparisonColumn, ComparisonTable } from '../components/ComparisonTable';
import { SellerCostsRow } from '../components/SellerCostsRow';
import { useComparisonExport } from '../hooks/useComparisonExport';
import { useReceivedOffersQuery } from '../hooks/useReceivedOffersQuery';
import { getOfferTag } from '../offerStatus';

const MIN_COLUMN_WIDTH = 100;
const MIN_COLUMN_COUNT = 2;
// The screen's and the card's padding, on both sides.
const HORIZONTAL_PADDING = 4 * spacing.lg;

function listColumns(overview: ReceivedOfferOverview): ComparisonColumn[] {
  return overview.offers
    .map((offer) => ({ offer, cellIndex: overview.comparison.offerIds.indexOf(offer.id) }))
    .filter(({ cellIndex }) => cellIndex >= 0);
}

export function ComparisonScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useReceivedOffersQuery(transactionId);
  const { startExport, isExporting } = useComparisonExport(transactionId);
  const { width, fontScale } = useWindowDimensions();
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const maxColumnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((width - HORIZONTAL_PADDING) / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const allColumns = query.data ? listColumns(query.data) : [];
  const offerIds = allColumns.map(({ offer }) => offer.id);
  // The offers picked last, and then the best ones, as far as they fit.
  const visibleIds = [...new Set([...pickedIds, ...offerIds])]
    .filter((id) => offerIds.includes(id))
    .slice(0, maxColumnCount);
  const columns = allColumns.filter(({ offer }) => visibleIds.includes(offer.id));

  return (
    <Screen
      header={
        <>
          <StackHeader title="Compare offers" subtitle={query.data?.transaction.address} />
          <ColumnHeadings columns={columns} />
        </>
      }
      footer={
        columns.length > 0 && (
          <Button
            icon={Share}
            label="Make a PDF for the seller"
            isLoading={isExporting}
            onPress={startExport}
          />
        )
      }
      offlineMessage="Making the PDF needs a connection."
      onRefresh={query.refetch}
    >
      {allColumns.length > maxColumnCount && (
        <Column gap="none">
          <Text variant="caption">
            Showing {maxColumnCount} of {allColumns.length}. Tap an offer to bring it in.
          </Text>
          <Row wrap gap="none" style={{ columnGap: spacing.sm }}>
            {allColumns.map(({ offer }) => (
              <Chip
                key={offer.id}
                role="checkbox"
                label={offer.buyerLabel}
                isSelected={visibleIds.includes(offer.id)}
                onPress={() => setPickedIds([offer.id, ...visibleIds])}
              />
            ))}
          </Row>
        </Column>
      )}
      <QueryBoundary query={query}>
        {(overview) =>
          columns.length === 0 ? (
            <EmptyState icon={Inbox} title="No open offers" message="Record an offer to compare it here." />
          ) : (
            <>
              <ComparisonTable sections={overview.comparison.sections} columns={columns} />
              <SellerCostsRow overview={overview} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

/** Stays above the scrolling rows, aligned with their cells. */
function ColumnHeadings({ columns }: { columns: ComparisonColumn[] }) {
  return (
    <Row align="flex-end" style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs }}>
      {columns.map(({ offer }) => (
        <Column key={offer.id} fill gap="none">
          <Text variant="captionMedium" color="foregroundStrong" numberOfLines={3}>
            {offer.buyerLabel}
          </Text>
          <Text variant="caption">{getOfferTag(offer).label}</Text>
        </Column>
      ))}
    </Row>
  );
}
