export { FolderScreen as default } from '@/features/company-documents';
