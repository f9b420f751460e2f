export { NewTransactionScreen as default } from '@/features/transactions';
