export {
  EditBuyerAgreementScreen,
  NewBuyerAgreementScreen,
  RenewBuyerAgreementScreen,
} from './screens/BuyerAgreementFormScreens';
export { BuyerAgreementScreen } from './screens/BuyerAgreementScreen';
export { BuyerAgreementsScreen } from './screens/BuyerAgreementsScreen';
