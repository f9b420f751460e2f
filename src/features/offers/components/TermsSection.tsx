import { useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { OfferDetail, TermLine } from '@/api/generated/api.schemas';
import { ListGroup, Section, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { findVersion } from '../offerVersions';

const KEY_FIELDS = ['priceCents', 'escalationCapCents', 'sellerConcessionCents', 'financing', 'closeDate'];
// A longer value reads better under its label than beside it.
const MAX_INLINE_LENGTH = 30;
const INLINE_LAYOUT: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  columnGap: spacing.sm,
};

function isKeyLine({ field }: TermLine): boolean {
  return KEY_FIELDS.includes(field) || field.startsWith('contingencies.');
}

function getTitle(offer: OfferDetail): string {
  const version = findVersion(offer, offer.currentVersionId);
  if (offer.status === 'accepted') return 'Terms in force';
  return version ? `Terms of version ${version.number}` : 'Terms so far';
}

function TermRow({ label, text }: { label: string; text: string }) {
  const layout = text.length <= MAX_INLINE_LENGTH ? INLINE_LAYOUT : undefined;
  return (
    <View accessible style={[{ paddingVertical: spacing.md }, layout]}>
      <Text color="foregroundMuted">{label}</Text>
      <Text variant="bodyMedium" color="foregroundStrong">
        {text}
      </Text>
    </View>
  );
}

export function TermsSection({ offer }: { offer: OfferDetail }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = offer.currentTermLines.filter((line) => isExpanded || isKeyLine(line));
  return (
    <Section
      title={getTitle(offer)}
      action={{ label: isExpanded ? 'Show fewer' : 'Show all', onPress: () => setIsExpanded(!isExpanded) }}
    >
      <ListGroup>
        {lines.map(({ field, label, text }) => text && <TermRow key={field} label={label} text={text} />)}
      </ListGroup>
    </Section>
  );
}
