export { TimeOfSaleRulesScreen as default } from '@/features/time-of-sale';
