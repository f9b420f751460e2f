export { OfferDefaultsScreen as default } from '@/features/offer-settings';
