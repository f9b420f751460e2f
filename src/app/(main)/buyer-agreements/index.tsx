export { BuyerAgreementsScreen as default } from '@/features/buyer-agreements';
