export { ReceivedOffersScreen as default } from '@/features/received-offers';
