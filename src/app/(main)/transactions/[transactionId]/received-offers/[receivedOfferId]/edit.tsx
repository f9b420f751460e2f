export { EditReceivedOfferScreen as default } from '@/features/received-offers';
