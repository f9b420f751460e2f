export { MlsConnectionsScreen as default } from '@/features/listings';
