export { NationalListRow } from './components/NationalListRow';
export { useNationalListAlert } from './hooks/useNationalListAlert';
export { CheckScreen } from './screens/CheckScreen';
export { InquiryHistoryScreen } from './screens/InquiryHistoryScreen';
export { InternalListScreen } from './screens/InternalListScreen';
export { NationalListScreen } from './screens/NationalListScreen';
export { OwnHistoryScreen } from './screens/OwnHistoryScreen';
