export { ContractScreen as default } from '@/features/amendments';
