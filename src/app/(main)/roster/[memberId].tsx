export { RosterProfileScreen as default } from '@/features/roster';
