import { z } from 'zod';

import { createResource, deleteResource, updateResource } from '@/api/generated/api';
import { type Resource, ResourceIconKey } from '@/api/generated/api.schemas';
import { ChoiceField, FormSheet, RemoveButton, TextField, useZodForm } from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { requireText } from '@/lib/validation';

import { RESOURCE_ICONS } from '../resourceDisplay';

const schema = z.object({
  title: requireText('Enter a title.'),
  url: requireText('Enter the web address.'),
  iconKey: z.enum(ResourceIconKey),
});
const ICON_OPTIONS = Object.entries(RESOURCE_ICONS).map(([value, { label }]) => ({ value, label }));

export function ResourceSheet({ resource, onClose }: { resource?: Resource; onClose: () => void }) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema,
    defaultValues: {
      title: resource?.title ?? '',
      url: resource?.url ?? '',
      iconKey: resource?.iconKey ?? 'link',
    },
    errorMessages: { too_many_resources: 'A brokerage can have up to 100 links.' },
    onSubmit: (input) =>
      saveChange(resource ? updateResource(resource.id, input) : createResource(input), 'Link saved'),
  });
  return (
    <FormSheet form={form} title={resource ? 'Edit link' : 'Add a link'} onClose={onClose}>
      <TextField control={form.control} name="title" label="Title" maxLength={200} />
      <TextField
        control={form.control}
        name="url"
        label="Web address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField control={form.control} name="iconKey" label="Icon" options={ICON_OPTIONS} />
      {resource && (
        <RemoveButton
          label="Remove link"
          question={`Remove “${resource.title}”?`}
          onRemove={() => saveChange(deleteResource(resource.id), 'Link removed')}
        />
      )}
    </FormSheet>
  );
}
