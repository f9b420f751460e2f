export { HandoverScreen as default } from '@/features/admin';
