export { AccountLinkScreen as default } from '@/features/auth';
