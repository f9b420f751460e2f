export { SignatureStatusScreen as default } from '@/features/signatures';
