export { ResourcesScreen } from './screens/ResourcesScreen';
