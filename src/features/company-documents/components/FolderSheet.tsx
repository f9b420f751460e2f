import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { createFolder, deleteFolder, updateFolder } from '@/api/generated/api';
import type { Folder, FolderInput } from '@/api/generated/api.schemas';
import { ChoiceField, FormSheet, RemoveButton, SelectField, TextField, useZodForm } from '@/components/form';
import type { Option } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { requireText } from '@/lib/validation';

import { type Audience, AUDIENCE_LABELS, getAudience, listDestinations } from '../folderTree';

const schema = z.object({
  name: requireText('Enter a name.'),
  parentId: z.string().nullable(),
  audience: z.enum(['inherited', 'staff', 'admins']),
});
const ROLES_BY_AUDIENCE = { inherited: null, staff: ['staff'], admins: ['admin'] } satisfies Record<
  string,
  FolderInput['allowedRoles']
>;
const ERROR_MESSAGES = {
  folder_not_empty: 'Move or delete what’s inside first. It may hold folders that only admins can see.',
  too_many_folders: 'A brokerage can have up to 500 folders.',
};

interface FolderSheetProps {
  folders: Folder[];
  /** The folder to edit. Without it, the sheet creates one in `parentId`. */
  folder?: Folder;
  parentId: string | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export function FolderSheet({ folders, folder, parentId, onClose, onDeleted }: FolderSheetProps) {
  const { role } = useCurrentUser();
  const saveChange = useSaveChange(onClose);
  const audience = folder?.allowedRoles ? getAudience(folder.allowedRoles) : 'everyone';
  const form = useZodForm({
    schema,
    defaultValues: {
      name: folder?.name ?? '',
      parentId,
      audience: audience === 'everyone' ? 'inherited' : audience,
    },
    errorMessages: ERROR_MESSAGES,
    onSubmit(values) {
      const input = {
        name: values.name,
        parentId: values.parentId,
        allowedRoles: ROLES_BY_AUDIENCE[values.audience],
      };
      return saveChange(folder ? updateFolder(folder.id, input) : createFolder(input), 'Folder saved');
    },
  });
  const selectedParentId = useWatch({ control: form.control, name: 'parentId' });
  const parent = folders.find(({ id }) => id === selectedParentId);
  const audienceOptions: Option<Audience>[] = [
    parent
      ? {
          value: 'inherited',
          label: `Same as ${parent.name}`,
          description: AUDIENCE_LABELS[getAudience(parent.effectiveRoles)],
        }
      : { value: 'inherited', label: AUDIENCE_LABELS.everyone },
    {
      value: 'staff',
      label: AUDIENCE_LABELS.staff,
      description: 'Never more people than can open the folder above it.',
    },
    {
      value: 'admins',
      label: AUDIENCE_LABELS.admins,
      description: role === 'admin' ? undefined : 'You won’t see it any more.',
    },
  ];

  return (
    <FormSheet form={form} title={folder ? 'Edit folder' : 'New folder'} onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" autoFocus={!folder} maxLength={200} />
      <SelectField
        control={form.control}
        name="parentId"
        label="Inside"
        options={[{ value: null, label: 'Documents' }, ...listDestinations(folders, folder?.id)]}
      />
      <ChoiceField control={form.control} name="audience" label="Who can open it" options={audienceOptions} />
      {folder && (
        <RemoveButton
          label="Delete folder"
          question={`Delete “${folder.name}”?`}
          errorMessages={ERROR_MESSAGES}
          onRemove={() => saveChange(deleteFolder(folder.id).then(onDeleted), 'Folder deleted')}
        />
      )}
    </FormSheet>
  );
}
