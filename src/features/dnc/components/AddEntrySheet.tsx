import { z } from 'zod';

import { createDncEntry } from '@/api/generated/api';
import type { DncEntry } from '@/api/generated/api.schemas';
import { FormSheet, TextField, useZodForm } from '@/components/form';
import { showSuccess } from '@/components/ui';
import { requireText } from '@/lib/validation';

import { DncPhoneField, dncPhoneSchema } from './DncPhoneField';
import { useRefetchDnc } from '../hooks/dncQueries';

const entrySchema = z.object({ phone: dncPhoneSchema, reason: requireText('Enter a reason.') });

interface AddEntrySheetProps {
  phone?: string;
  onAdded?: (entry: DncEntry) => void;
  onClose: () => void;
}

export function AddEntrySheet({ phone = '', onAdded, onClose }: AddEntrySheetProps) {
  const refetchDnc = useRefetchDnc();
  const form = useZodForm({
    schema: entrySchema,
    defaultValues: { phone, reason: '' },
    async onSubmit(values) {
      const entry = await createDncEntry(values);
      onAdded?.(entry);
      onClose();
      showSuccess('Added to the internal list');
      void refetchDnc();
    },
  });

  return (
    <FormSheet form={form} title="Add to internal list" submitLabel="Add number" onClose={onClose}>
      <DncPhoneField control={form.control} name="phone" label="Number" />
      <TextField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Asked not to be called again"
        hint="Everyone at your brokerage will see “Do not call”. Only staff can undo it."
      />
    </FormSheet>
  );
}
