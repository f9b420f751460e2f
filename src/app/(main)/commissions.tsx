export { CommissionsScreen as default } from '@/features/commissions';
