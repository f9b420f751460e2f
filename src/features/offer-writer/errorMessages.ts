import type { ErrorMessages } from '@/api/errors';
import { LISTING_ERROR_MESSAGES } from '@/features/listings';

export const WRITER_ERROR_MESSAGES: ErrorMessages = {
  ...LISTING_ERROR_MESSAGES,
  network: 'Dormer can’t be reached. Your draft is safe on this phone.',
  offer_closed: 'This offer was accepted, so its terms change by amendment now.',
  invalid_transaction_status: 'This transaction is no longer open for offers.',
  warnings_unacknowledged: 'There is a new warning. Read it, then generate again.',
  document_required: 'This document is required and can’t be removed.',
};
