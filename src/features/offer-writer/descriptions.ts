/** One-line summaries of terms, for rows and for Review. */
import type { OfferAgent, OfferDraft, OfferParty, OfferTerms, PeriodEnd } from '@/api/generated/api.schemas';
import { formatDate, formatInstant } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatBasisPoints } from '@/lib/percent';
import { formatCount, joinFacts, joinWithAnd } from '@/lib/text';

const FINANCING_PHRASES = {
  cash: 'in cash',
  conventional: 'with a conventional loan',
  fha: 'with an FHA loan',
  va: 'with a VA loan',
  other: 'with financing',
};

export function describeRateOrAmount(basisPoints: number | null, amountCents: number | null): string | null {
  if (amountCents !== null) return formatCents(amountCents);
  return basisPoints === null ? null : formatBasisPoints(basisPoints);
}

export function describeNames(parties: OfferParty[]): string {
  return joinWithAnd(parties.map(({ name }) => name.trim()).filter(Boolean));
}

export function describeAgent({ name, brokerageName }: OfferAgent): string {
  return joinFacts(name, brokerageName) || 'Not entered';
}

export function describeEscalation({ escalationIncrementCents, escalationCapCents }: OfferTerms): string {
  if (!escalationIncrementCents || !escalationCapCents) return 'None';
  return `${formatCents(escalationIncrementCents)} over others, up to ${formatCents(escalationCapCents)}`;
}

export function describePriceDifference(
  priceCents: number | null,
  listPriceCents: number | null | undefined,
): string | undefined {
  if (!priceCents || !listPriceCents) return undefined;
  const differenceCents = Math.abs(priceCents - listPriceCents);
  if (differenceCents === 0) return 'At list price';
  const percent = Number(((differenceCents / listPriceCents) * 100).toFixed(1));
  return `${formatCents(differenceCents)} ${priceCents > listPriceCents ? 'over' : 'under'} list (${percent}%)`;
}

export function describePeriodEnd(periodEnd: PeriodEnd | null): string | undefined {
  return periodEnd ? `${formatDate(periodEnd.dueOn, 'weekdayShort')} if accepted today` : undefined;
}

export function describePossession({ possessionOn }: OfferTerms): string {
  return possessionOn ? `on ${formatDate(possessionOn, 'weekdayShort')}` : 'at closing';
}

/** The sentence on Review's summary card. */
export function describeOffer({ terms, timezone }: OfferDraft): string {
  if (!terms.priceCents) return 'This offer has no price yet.';
  const financingText = terms.financing ? ` ${FINANCING_PHRASES[terms.financing]}` : '';
  const closingText = terms.closeDate ? `, closing ${formatDate(terms.closeDate, 'weekdayLong')}` : '';
  const expiryText = terms.expiresAt
    ? ` The seller has until ${formatInstant(terms.expiresAt, timezone)}.`
    : '';
  return `${formatCents(terms.priceCents)}${financingText}${closingText}.${expiryText}`;
}

export function describeDocuments({ documents }: OfferDraft): string {
  const includedDocuments = documents.filter(({ isRemoved }) => !isRemoved);
  const pendingCount = includedDocuments.filter(({ isPendingUpload }) => isPendingUpload).length;
  if (includedDocuments.length === 0) return 'None';
  return joinFacts(
    formatCount(includedDocuments.length, 'document'),
    pendingCount > 0 && `${pendingCount} to follow`,
  );
}
