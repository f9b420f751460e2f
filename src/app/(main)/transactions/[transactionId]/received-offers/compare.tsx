export { ComparisonScreen as default } from '@/features/received-offers';
