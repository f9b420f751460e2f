export { OwnHistoryScreen as default } from '@/features/dnc';
