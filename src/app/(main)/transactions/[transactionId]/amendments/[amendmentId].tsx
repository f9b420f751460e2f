export { AmendmentScreen as default } from '@/features/amendments';
