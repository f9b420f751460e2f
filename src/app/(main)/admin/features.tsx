export { FeaturesScreen as default } from '@/features/admin';
