import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { ComparisonRow, ComparisonSection, ReceivedOfferDetail } from '@/api/generated/api.schemas';
import { Column, Icon, ListGroup, Row, Section, Text } from '@/components/ui';
import { spacing } from '@/theme';

export interface ComparisonColumn {
  offer: ReceivedOfferDetail;
  /** The offer's index in each row's `cells`. */
  cellIndex: number;
}

interface ComparisonTableProps {
  sections: ComparisonSection[];
  columns: ComparisonColumn[];
}

export function ComparisonTable({ sections, columns }: ComparisonTableProps) {
  return sections.map(({ title, rows }) => (
    <Section key={title} title={title}>
      <ListGroup>
        {rows.map((row) => (
          <TableRow key={row.label} row={row} columns={columns} />
        ))}
      </ListGroup>
    </Section>
  ));
}

function TableRow({ row, columns }: { row: ComparisonRow; columns: ComparisonColumn[] }) {
  return (
    <Column gap="none" style={{ paddingVertical: spacing.sm }}>
      <Text variant={row.isTotal ? 'captionMedium' : 'caption'} color={row.isTotal ? 'accent' : undefined}>
        {row.label}
      </Text>
      <Row align="flex-start">
        {columns.map(({ offer, cellIndex }) => {
          const { text = '', isBest = false } = row.cells[cellIndex] ?? {};
          return (
            <Row
              key={offer.id}
              accessible
              fill
              gap="none"
              role="group"
              aria-label={`${row.label}, ${offer.buyerLabel}: ${text}${isBest ? ', best for the seller' : ''}`}
            >
              <Text
                variant={row.isTotal || isBest ? 'bodyStrong' : 'body'}
                color={isBest ? 'positive' : undefined}
              >
                {text}
              </Text>
              {isBest && (
                <View style={{ marginLeft: 2 }}>
                  <Icon icon={Check} size={14} color="positive" />
                </View>
              )}
            </Row>
          );
        })}
      </Row>
    </Column>
  );
}
