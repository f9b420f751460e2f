export { CountingRulesScreen as default } from '@/features/deadlines';
