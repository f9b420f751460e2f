export { FormTermsScreen as default } from '@/features/forms';
