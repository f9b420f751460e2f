export { NotificationBell } from './components/NotificationBell';
export { InboxScreen } from './screens/InboxScreen';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
