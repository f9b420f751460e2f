export { BuyerAgreementScreen as default } from '@/features/buyer-agreements';
