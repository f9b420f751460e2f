export { FormLibraryScreen as default } from '@/features/forms';
