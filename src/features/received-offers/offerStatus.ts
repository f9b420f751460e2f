import type { ReceivedOfferDetail } from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';

const STATUS_TAGS: Record<ReceivedOfferDetail['status'], TagProps> = {
  pending: { label: 'Open', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'positive' },
  backup: { label: 'Backup', tone: 'warning' },
  rejected: { label: 'Rejected' },
  withdrawn: { label: 'Withdrawn' },
  terminated: { label: 'Terminated' },
};

export function getOfferTag({ status, isExpired }: ReceivedOfferDetail): TagProps {
  return isExpired ? { label: 'Expired', tone: 'negative' } : STATUS_TAGS[status];
}

/** Whether the seller can still accept it. */
export function isOfferOpen({ status }: ReceivedOfferDetail): boolean {
  return status === 'pending' || status === 'backup';
}
