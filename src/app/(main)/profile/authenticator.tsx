export { AuthenticatorScreen as default } from '@/features/profile';
