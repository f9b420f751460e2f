import type { ErrorMessages } from '@/api/errors';

export const CONTRACT_ERROR_MESSAGES: ErrorMessages = {
  amendment_empty: 'Nothing here differs from the terms in force.',
  amendment_not_open: 'This amendment has already been signed or withdrawn.',
  not_under_contract: 'This transaction is no longer under contract.',
};
