import type { Folder } from '@/api/generated/api.schemas';
import type { Option } from '@/components/ui';

export type Audience = 'inherited' | 'everyone' | 'staff' | 'admins';

export const AUDIENCE_LABELS = { everyone: 'Everyone', staff: 'Staff and admins', admins: 'Admins only' };

export function getAudience(roles: string[]): Exclude<Audience, 'inherited'> {
  if (roles.includes('agent')) return 'everyone';
  return roles.includes('staff') ? 'staff' : 'admins';
}

/** Returns the folders from the top down to `folderId`. */
export function getFolderPath(folders: Folder[], folderId: string | null | undefined): Folder[] {
  const folder = folders.find(({ id }) => id === folderId);
  return folder ? [...getFolderPath(folders, folder.parentId), folder] : [];
}

export function formatFolderPath(folders: Folder[], folderId: string): string {
  return getFolderPath(folders, folderId)
    .map(({ name }) => name)
    .join(' › ');
}

/** Leaves out `movedFolderId` and its subfolders. */
export function listDestinations(folders: Folder[], movedFolderId?: string): Option<string>[] {
  return folders
    .filter((folder) => !getFolderPath(folders, folder.id).some(({ id }) => id === movedFolderId))
    .map(({ id, effectiveRoles }) => ({
      value: id,
      label: formatFolderPath(folders, id),
      description: AUDIENCE_LABELS[getAudience(effectiveRoles)],
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
