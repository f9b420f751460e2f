export { OfficeAnswersScreen as default } from '@/features/forms';
