export { RequestHelpScreen as default } from '@/features/showings';
