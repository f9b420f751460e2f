import type { ErrorMessages } from '@/api/errors';

export const RECEIVED_OFFER_ERROR_MESSAGES: ErrorMessages = {
  invalid_transaction_status: 'This listing is no longer active.',
  no_open_offers: 'There’s no open offer to compare.',
  offer_already_accepted: 'An accepted offer can’t be changed. Amend the contract instead.',
  offer_not_open: 'This offer is no longer open.',
  too_many_offers: 'A listing can hold 100 offers. Delete one first.',
};
