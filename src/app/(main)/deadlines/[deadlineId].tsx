export { DeadlineScreen as default } from '@/features/deadlines';
