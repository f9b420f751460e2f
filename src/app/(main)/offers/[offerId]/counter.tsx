export { CounterScreen as default } from '@/features/offers';
