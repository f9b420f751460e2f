import type { ErrorMessages } from '@/api/errors';
import type {
  TransactionOverview,
  TransactionOverviewSide,
  TransactionOverviewStatus,
} from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';

export const SIDE_LABELS: Record<TransactionOverviewSide, string> = {
  buyer: 'Buyer side',
  seller: 'Seller side',
};

export const STATUS_TAGS: Record<TransactionOverviewStatus, TagProps> = {
  listing: { label: 'Listing', tone: 'positive' },
  under_contract: { label: 'Under contract', tone: 'accent' },
  closed: { label: 'Closed' },
  cancelled: { label: 'Cancelled' },
};

export const STATUS_ERROR_MESSAGES: ErrorMessages = {
  invalid_transaction_status: 'Its status was changed on another device. Pull down to refresh.',
  required_items_open: 'A required time-of-sale item is still open.',
};

export function getStatusTag({ status, side }: TransactionOverview): TagProps {
  const tag = STATUS_TAGS[status];
  return status === 'listing' && side === 'buyer' ? { ...tag, label: 'Pre-contract' } : tag;
}

export function isActive({ status }: TransactionOverview): boolean {
  return status === 'listing' || status === 'under_contract';
}
