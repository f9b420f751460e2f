import type { ErrorMessages } from '@/api/errors';

export const SIGN_IN_ERROR_MESSAGES: ErrorMessages = {
  invalid_credentials: 'That email and password don’t match.',
  too_many_attempts: 'Too many tries. Wait 15 minutes, then try again.',
  invalid_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Send a new one.',
  mail_unavailable: 'We couldn’t email your code. Try again in a moment.',
  subscription_inactive: 'Your brokerage does not use the app.',
};
