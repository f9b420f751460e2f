export { ReferralsScreen as default } from '@/features/roster';
