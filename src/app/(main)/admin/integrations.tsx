export { IntegrationsScreen as default } from '@/features/admin';
