export { NewBuyerAgreementScreen as default } from '@/features/buyer-agreements';
