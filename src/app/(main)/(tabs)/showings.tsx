export { ShowingsScreen as default } from '@/features/showings';
