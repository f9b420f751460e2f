export { NewMlsConnectionScreen as default } from '@/features/listings';
