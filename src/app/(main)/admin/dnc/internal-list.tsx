export { InternalListScreen as default } from '@/features/dnc';
