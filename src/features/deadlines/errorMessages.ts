import type { ErrorMessages } from '@/api/errors';

export const STATUS_ERROR_MESSAGES: ErrorMessages = {
  already_under_contract: 'This is already under contract with other terms. Go back to see them.',
  invalid_transaction_status: 'This transaction’s status has changed. Go back to see it.',
};
