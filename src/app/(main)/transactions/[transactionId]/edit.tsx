export { EditTransactionScreen as default } from '@/features/transactions';
