import type { LibraryForm } from '@/api/generated/api.schemas';

export function getFormPagePath(form: LibraryForm, pageNumber: number): string {
  return `/forms/${form.id}/pages/${pageNumber}?version=${form.file.id}`;
}
