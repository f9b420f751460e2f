export { DocumentRulesScreen as default } from '@/features/listings';
