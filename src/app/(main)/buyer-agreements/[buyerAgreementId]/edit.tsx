export { EditBuyerAgreementScreen as default } from '@/features/buyer-agreements';
