export { ComposeMessageScreen as default } from '@/features/messages';
