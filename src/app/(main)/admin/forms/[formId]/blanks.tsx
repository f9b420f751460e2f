export { FormMapperScreen as default } from '@/features/forms';
