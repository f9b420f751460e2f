export { EditMlsConnectionScreen as default } from '@/features/listings';
