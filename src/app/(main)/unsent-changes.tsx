export { UnsentChangesScreen as default } from '@/features/sync';
