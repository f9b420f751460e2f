import { z } from 'zod';

import { deleteCompanyDocument, updateCompanyDocument } from '@/api/generated/api';
import type { CompanyDocument, Folder } from '@/api/generated/api.schemas';
import { FormSheet, RemoveButton, SelectField, TextField, useZodForm } from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { requireText } from '@/lib/validation';

import { listDestinations } from '../folderTree';

const schema = z.object({ name: requireText('Enter a name.'), folderId: z.string() });

interface DocumentSheetProps {
  document: CompanyDocument;
  folders: Folder[];
  onClose: () => void;
}

export function DocumentSheet({ document, folders, onClose }: DocumentSheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema,
    defaultValues: { name: document.name, folderId: document.folderId },
    onSubmit: (input) => saveChange(updateCompanyDocument(document.id, input), 'Document saved'),
  });
  return (
    <FormSheet form={form} title="Edit document" onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" maxLength={200} />
      <SelectField
        control={form.control}
        name="folderId"
        label="Folder"
        hint="Whoever can open the folder can open the document."
        options={listDestinations(folders)}
      />
      <RemoveButton
        label="Delete document"
        question={`Delete “${document.name}”?`}
        consequence="It’s gone for everyone, and can’t be restored."
        onRemove={() => saveChange(deleteCompanyDocument(document.id), 'Document deleted')}
      />
    </FormSheet>
  );
}
