export { MlsConnectionScreen as default } from '@/features/listings';
