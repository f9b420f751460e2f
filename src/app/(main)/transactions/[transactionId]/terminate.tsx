export { TerminationScreen as default } from '@/features/amendments';
