export { UnderContractScreen as default } from '@/features/deadlines';
