export { RecordReceivedOfferScreen as default } from '@/features/received-offers';
