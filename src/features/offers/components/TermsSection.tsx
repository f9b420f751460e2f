import { useState } from 'react';

import type { OfferDetail, TermLine } from '@/api/generated/api.schemas';
import { Column, ListGroup, Section, Text, ValueRow } from '@/components/ui';
import { spacing } from '@/theme';

import { findVersion } from '../offerVersions';

const KEY_FIELDS = ['priceCents', 'escalationCapCents', 'sellerConcessionCents', 'financing', 'closeDate'];
// A longer value reads better under its label than beside it.
const MAX_INLINE_LENGTH = 30;

function isKeyLine({ field }: TermLine): boolean {
  return KEY_FIELDS.includes(field) || field.startsWith('contingencies.');
}

function getTitle(offer: OfferDetail): string {
  const version = findVersion(offer, offer.currentVersionId);
  if (offer.status === 'accepted') return 'Terms in force';
  return version ? `Terms of version ${version.number}` : 'Terms so far';
}

function TermRow({ label, text }: { label: string; text: string }) {
  if (text.length <= MAX_INLINE_LENGTH) return <ValueRow label={label} value={text} />;
  return (
    <Column accessible gap="none" style={{ paddingVertical: spacing.md }}>
      <Text color="foregroundMuted">{label}</Text>
      <Text variant="bodyStrong">{text}</Text>
    </Column>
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
