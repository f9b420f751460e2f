export { FormQuestions } from './components/FormQuestions';
export { FormLibraryScreen } from './screens/FormLibraryScreen';
export { FormMapperScreen } from './screens/FormMapperScreen';
export { FormScreen } from './screens/FormScreen';
export { FormSettingsScreen } from './screens/FormSettingsScreen';
export { FormTermsScreen } from './screens/FormTermsScreen';
export { OfficeAnswersScreen } from './screens/OfficeAnswersScreen';
