import { z } from 'zod';

import { createLoggedShowing, deleteLoggedShowing, updateLoggedShowing } from '@/api/generated/api';
import type { ShowingLogEntry, TransactionOverview } from '@/api/generated/api.schemas';
import { ChoiceField, DateField, FormSheet, RemoveButton, TextField, useZodForm } from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { getToday } from '@/lib/dates';
import { optionalTextSchema } from '@/lib/validation';

const schema = z.object({
  shownOn: z.string(),
  shownBy: optionalTextSchema,
  clientInterest: z.enum(['high', 'medium', 'low']).nullable(),
  feedback: optionalTextSchema,
});
const INTEREST_OPTIONS = [
  { value: 'high', label: 'High' },
  { value: 'medium', label: 'Medium' },
  { value: 'low', label: 'Low' },
  { value: null, label: 'Unknown' },
];

interface LoggedShowingSheetProps {
  transaction: TransactionOverview;
  entry?: ShowingLogEntry;
  onClose: () => void;
}

export function LoggedShowingSheet({ transaction, entry, onClose }: LoggedShowingSheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema,
    defaultValues: {
      shownOn: entry?.shownOn ?? getToday(transaction.timezone),
      shownBy: entry?.shownBy ?? '',
      clientInterest: entry?.clientInterest ?? null,
      feedback: entry?.feedback ?? '',
    },
    onSubmit: (input) =>
      saveChange(
        entry ? updateLoggedShowing(entry.id, input) : createLoggedShowing(transaction.id, input),
        'Showing saved',
      ),
  });
  const { control } = form;
  return (
    <FormSheet form={form} title={entry ? 'Edit showing' : 'Log a showing'} onClose={onClose}>
      <DateField control={control} name="shownOn" label="Date" timezone={transaction.timezone} />
      <TextField control={control} name="shownBy" label="Shown by" autoCapitalize="words" maxLength={200} />
      <ChoiceField
        control={control}
        name="clientInterest"
        label="Buyer’s interest"
        options={INTEREST_OPTIONS}
      />
      <TextField control={control} name="feedback" label="Feedback" multiline maxLength={2000} />
      {entry && (
        <RemoveButton
          label="Remove showing"
          question="Remove this showing?"
          onRemove={() => saveChange(deleteLoggedShowing(entry.id), 'Showing removed')}
        />
      )}
    </FormSheet>
  );
}
