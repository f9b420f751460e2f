export { SsoScreen as default } from '@/features/admin';
