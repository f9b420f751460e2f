export { SsoConnectionScreen as default } from '@/features/admin';
