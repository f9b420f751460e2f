export { LicensesScreen as default } from '@/features/admin';
