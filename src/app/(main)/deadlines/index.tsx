export { AgendaScreen as default } from '@/features/deadlines';
