export { ReceivedOfferScreen as default } from '@/features/received-offers';
