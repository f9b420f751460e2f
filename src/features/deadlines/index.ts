export { AddDeadlineButton } from './components/AddDeadlineButton';
export { AgendaRow } from './components/AgendaRow';
export { CountingOverrideSection } from './components/CountingOverrideSection';
export { DeadlinesTab } from './components/DeadlinesTab';
export { InAppReminders } from './components/InAppReminders';
export { TimelinePreviewList } from './components/TimelinePreviewList';
export { countingOverrideSchema, NO_OVERRIDE } from './countingOverride';
export { type DueStatus, getDueStatus } from './deadlineText';
export {
  transactionDeadlinesQueryOptions,
  useOpenDeadlines,
  useTransactionDeadlines,
} from './hooks/deadlineQueries';
export { useContractSetupQuery } from './hooks/timelineQueries';
export { useDeadlineSync } from './hooks/useDeadlineSync';
export { refreshRemindersInBackground } from './reminders';
export { AgendaScreen } from './screens/AgendaScreen';
export { DeadlineScreen } from './screens/DeadlineScreen';
export { CountingRulesScreen } from './screens/CountingRulesScreen';
export { MoveDatesScreen } from './screens/MoveDatesScreen';
export { UnderContractScreen } from './screens/UnderContractScreen';
