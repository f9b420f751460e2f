export { CheckScreen as default } from '@/features/dnc';
