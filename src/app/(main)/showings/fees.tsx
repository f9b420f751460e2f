export { ShowingFeesScreen as default } from '@/features/showings';
