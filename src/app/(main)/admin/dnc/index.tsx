export { NationalListScreen as default } from '@/features/dnc';
