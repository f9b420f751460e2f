export { AcceptReceivedOfferScreen as default } from '@/features/received-offers';
