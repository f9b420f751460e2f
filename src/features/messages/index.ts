export { MessagesTab } from './components/MessagesTab';
export { NewMessageButton } from './components/NewMessageButton';
export { ReviewPrompt } from './components/ReviewPrompt';
export { LogShowingButton, ShowingLogTab } from './components/ShowingLogTab';
export { openMessageComposer } from './navigation';
export { ComposeMessageScreen } from './screens/ComposeMessageScreen';
