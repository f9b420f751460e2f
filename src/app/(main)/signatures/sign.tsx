export { SignInPersonScreen as default } from '@/features/signatures';
