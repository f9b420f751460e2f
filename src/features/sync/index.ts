export { SyncFailureBanner } from './components/SyncFailureBanner';
export { SyncFailureNotice } from './components/SyncFailureNotice';
export { SyncStatusTag } from './components/SyncStatusTag';
export { UnsentChangesScreen } from './screens/UnsentChangesScreen';
