export { AmendmentFormScreen as default } from '@/features/amendments';
