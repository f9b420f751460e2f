import type { ErrorMessages } from '@/api/errors';
import type { BuyerAgreement } from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';
import { countDaysBetween, formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { formatBasisPoints } from '@/lib/percent';
import { formatCount } from '@/lib/text';

const EXPIRY_WARNING_DAY_COUNT = 14;

export const AGREEMENT_ERROR_MESSAGES: ErrorMessages = {
  buyer_agreement_signed: 'This agreement has been signed, so it can’t change. End it and write a new one.',
};

export function formatCompensation({ compensationBasisPoints, compensationCents }: BuyerAgreement): string {
  return compensationCents === null
    ? formatBasisPoints(compensationBasisPoints ?? 0)
    : formatCents(compensationCents);
}

export function isExpiringSoon(agreement: BuyerAgreement, today: string): boolean {
  return (
    agreement.status === 'signed' && countDaysBetween(today, agreement.expiresOn) <= EXPIRY_WARNING_DAY_COUNT
  );
}

export function getStatusTag(agreement: BuyerAgreement, today: string): TagProps {
  switch (agreement.status) {
    case 'unsigned':
      return { label: 'Not signed', tone: 'pending' };
    case 'expired':
      return { label: 'Expired' };
    case 'cancelled':
      return { label: 'Ended' };
    case 'signed':
      return isExpiringSoon(agreement, today)
        ? { label: 'Ends soon', tone: 'warning' }
        : { label: 'Signed', tone: 'positive' };
  }
}

export function describeAgreement(agreement: BuyerAgreement, today: string): string {
  const lastDay = formatDate(agreement.expiresOn, 'weekdayLong');
  switch (agreement.status) {
    case 'unsigned':
      return 'Get this signed before you tour a home together.';
    case 'expired':
      return `This expired on ${lastDay}. Renew it before the next tour or offer.`;
    case 'cancelled':
      return 'This was ended early. It no longer fills in offers.';
    case 'signed': {
      if (agreement.startsOn > today)
        return `Signed. It starts on ${formatDate(agreement.startsOn, 'weekdayLong')}.`;
      const remainingDayCount = countDaysBetween(today, agreement.expiresOn);
      return remainingDayCount <= 0
        ? 'Signed, and today is its last day.'
        : `Signed and in force for ${formatCount(remainingDayCount, 'more day')}, through ${lastDay}.`;
    }
  }
}
