export { FolderScreen } from './screens/FolderScreen';
