export { StartOfferScreen as default } from '@/features/offer-writer';
