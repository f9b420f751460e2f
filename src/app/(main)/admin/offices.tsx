export { OfficesScreen as default } from '@/features/admin';
