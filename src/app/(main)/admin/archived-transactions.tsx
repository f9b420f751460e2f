export { ArchivedTransactionsScreen as default } from '@/features/transactions';
