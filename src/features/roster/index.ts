export { RosterTile } from './components/RosterTile';
export { useEmergencyContactSync } from './hooks/rosterQueries';
export { ReferralsScreen } from './screens/ReferralsScreen';
export { RosterProfileScreen } from './screens/RosterProfileScreen';
export { RosterScreen } from './screens/RosterScreen';
