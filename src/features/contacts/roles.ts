import { PartyRole } from '@/api/generated/api.schemas';

export const ROLE_LABELS: Record<PartyRole, string> = {
  buyer: 'Buyer',
  seller: 'Seller',
  listing_agent: 'Listing agent',
  buyer_agent: 'Buyer’s agent',
  lender: 'Lender',
  title: 'Title',
  other: 'Other',
};

export const ROLE_OPTIONS = Object.values(PartyRole).map((value) => ({ value, label: ROLE_LABELS[value] }));
