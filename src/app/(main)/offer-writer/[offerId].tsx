export { OfferWriterScreen as default } from '@/features/offer-writer';
