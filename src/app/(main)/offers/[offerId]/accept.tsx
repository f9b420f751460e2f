export { AcceptanceScreen as default } from '@/features/offers';
