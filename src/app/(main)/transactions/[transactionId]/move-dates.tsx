export { MoveDatesScreen as default } from '@/features/deadlines';
