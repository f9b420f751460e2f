export { AccountingScreen as default } from '@/features/commissions';
