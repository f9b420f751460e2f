export { PurchaseAgreementScreen as default } from '@/features/offer-settings';
