export { RecoveryCodesScreen as default } from '@/features/profile';
