export { RequestSignaturesScreen as default } from '@/features/signatures';
