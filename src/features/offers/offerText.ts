import type { ErrorMessages } from '@/api/errors';
import type { OfferSummary, OfferVersionDetail } from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';
import { formatDate, formatInstant, formatRelativeDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { joinFacts, joinWithAnd } from '@/lib/text';

export const OFFER_ERROR_MESSAGES: ErrorMessages = {
  offer_closed: 'This offer was already accepted.',
  offer_retained: 'An offer that was sent or signed has to be kept. Withdraw it instead.',
  offer_not_sent: 'Send the offer before recording a counter.',
  packet_pending: 'A new version is still being built. Try again in a moment.',
  version_expired: 'This version has expired. Edit the offer to give it a new expiry.',
  version_superseded: 'A newer version has replaced this one. Pull down to refresh.',
  version_has_file: 'This version already has its PDF.',
  warnings_unacknowledged: 'Check each item under “Before you confirm”.',
  invalid_transaction_status: 'Its transaction is under contract or has ended.',
  already_under_contract: 'Its transaction is already under contract.',
};

export const STATUS_TAGS: Record<OfferSummary['status'], TagProps> = {
  draft: { label: 'Draft', tone: 'pending' },
  generated: { label: 'Ready to send', tone: 'neutral' },
  sent: { label: 'Seller’s turn', tone: 'accent' },
  countered: { label: 'Your turn', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'positive' },
  rejected: { label: 'Rejected', tone: 'negative' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'negative' },
  terminated: { label: 'Contract ended', tone: 'neutral' },
};

export function getOfferAddress(offer: OfferSummary): string {
  return offer.address ?? (offer.mlsNumber ? `MLS ${offer.mlsNumber}` : 'No address yet');
}

export function describeBuyers(offer: OfferSummary): string {
  return joinWithAnd(offer.buyers) || 'No buyer yet';
}

export function hasExpired({ expiresAt }: Pick<OfferSummary, 'expiresAt'>, now: string): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= Date.parse(now);
}

function describeExpiry(offer: OfferSummary, now: string): string | null {
  if (!offer.expiresAt) return null;
  return `${hasExpired(offer, now) ? 'Expired' : 'Expires'} ${formatInstant(offer.expiresAt, offer.timezone)}`;
}

/** What a list says about the offer's next event, if it has one. */
export function describeNextEvent(offer: OfferSummary, now: string): string | null {
  switch (offer.status) {
    case 'countered':
      return joinFacts(
        `Countered at ${formatCents(offer.counterPriceCents ?? 0)}`,
        describeExpiry(offer, now),
      );
    case 'generated':
    case 'sent':
    case 'expired':
      return describeExpiry(offer, now);
    case 'accepted':
      return offer.closeDate && `Closing ${formatRelativeDate(offer.closeDate, offer.timezone)}`;
    default:
      return null;
  }
}

/** The summary card's sentence: which terms stand, and who has to answer by when. */
export function describeOffer(offer: OfferSummary, now: string): string {
  const price = formatCents(offer.priceCents ?? 0);
  const terms = offer.closeDate ? `${price}, closing ${formatDate(offer.closeDate, 'long')}` : price;
  const expiry = offer.expiresAt && formatInstant(offer.expiresAt, offer.timezone);

  function describeDeadline(subject: string): string {
    if (!expiry) return '';
    return hasExpired(offer, now) ? ` It expired ${expiry}.` : ` ${subject} until ${expiry}.`;
  }

  switch (offer.status) {
    case 'draft':
      return 'This offer isn’t finished. Nothing has gone to the seller.';
    case 'generated':
      return `${terms}.${describeDeadline('Once it’s sent, the seller has')}`;
    case 'sent':
      return `Your offer stands at ${terms}.${describeDeadline('The seller has')}`;
    case 'countered':
      return `The seller countered at ${formatCents(offer.counterPriceCents ?? 0)}, which isn’t in force until accepted.${describeDeadline('Your buyers have')}`;
    case 'accepted':
      return `Under contract at ${terms}.${offer.acceptedOn ? ` It took effect on ${formatDate(offer.acceptedOn, 'long')}.` : ''}`;
    case 'expired':
      return `${offer.counterPriceCents === null ? 'Your offer' : 'The seller’s counter'} expired ${expiry}. If it was signed in time, you can still record that.`;
    case 'rejected':
      return `The seller turned down ${price}.`;
    case 'withdrawn':
      return `You withdrew the offer of ${price}.`;
    case 'terminated':
      return 'This offer was accepted, and its contract has since ended.';
  }
}

export function getVersionName(version: OfferVersionDetail): string {
  if (version.authorSide === 'seller') return 'Seller’s counter';
  return version.isSummary ? 'Summary of terms' : 'Your offer';
}

export function describeDelivery(version: OfferVersionDetail, timezone: string): string {
  if (!version.exchangedAt) return 'Not sent';
  const time = formatInstant(version.exchangedAt, timezone);
  if (version.authorSide === 'seller') return `Recorded ${time}`;
  if (version.deliveryStatus === 'failed') return 'The email didn’t go through';
  return version.recipientEmail ? `Emailed ${time}` : `Sent ${time}`;
}
