export { RenewBuyerAgreementScreen as default } from '@/features/buyer-agreements';
