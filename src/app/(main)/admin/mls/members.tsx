export { MlsMembersScreen as default } from '@/features/listings';
