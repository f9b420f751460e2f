import type { ErrorMessages } from '@/api/errors';

export const SIGN_IN_ERROR_MESSAGES: ErrorMessages = {
  invalid_credentials: 'That email and password don’t match.',
  too_many_attempts: 'Too many tries. Wait 15 minutes, then try again.',
  invalid_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'This sign-in has expired. Start it again.',
  mail_unavailable: 'We couldn’t email your code. Try again in a moment.',
  subscription_inactive: 'Your brokerage does not use the app.',
  invalid_passkey: 'Dormer doesn’t recognize that passkey. Try another way.',
  passkey_unavailable: 'Your phone couldn’t use a passkey. Check that it has a screen lock, and try again.',
  sso_required: 'Your brokerage needs you to sign in with your work account.',
  sso_provider_unavailable: 'Your brokerage’s sign-in service isn’t working. Try again, or tell your admin.',
  sso_denied: 'Your brokerage’s sign-in service didn’t let you in. Ask your admin for access.',
  sso_invalid_response: 'We couldn’t verify that sign-in. Try again, or tell your admin.',
  sso_not_a_member: 'That work account has no access to Dormer. Ask your admin to invite you.',
  sso_code_invalid: 'That sign-in took too long. Try again.',
  wrong_member: 'That’s someone else’s account. Use your own.',
};
