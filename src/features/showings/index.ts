export { OpenShowingsSection } from './components/OpenShowingsSection';
export { useShowingSync } from './hooks/showingQueries';
export { RequestHelpScreen } from './screens/RequestHelpScreen';
export { ShowingFeesScreen } from './screens/ShowingFeesScreen';
export { ShowingScreen } from './screens/ShowingScreen';
export { ShowingsScreen } from './screens/ShowingsScreen';
