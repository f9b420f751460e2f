export { FormSettingsScreen as default } from '@/features/forms';
