import { z } from 'zod';

import { FormSheet, InstantField, StepperField, TextField, useZodForm } from '@/components/form';
import { requireText, requireValue } from '@/lib/validation';

import { describeReminder } from '../deadlineText';
import type { DeadlineValues } from '../hooks/useDeadlineMutations';

const MAX_TITLE_LENGTH = 200;
const MAX_REMIND_DAYS_BEFORE = 14;

const deadlineSchema = z.object({
  title: requireText('Enter what’s due.'),
  dueAt: requireValue(z.string(), 'Choose when it’s due.'),
  remindDaysBefore: z.number(),
});

interface DeadlineSheetProps {
  title: string;
  timezone: string;
  defaultValues: z.input<typeof deadlineSchema>;
  dueHint?: string;
  onSave: (values: DeadlineValues) => Promise<void>;
  onClose: () => void;
}

export function DeadlineSheet(props: DeadlineSheetProps) {
  const { title, timezone, defaultValues, dueHint = 'In the property’s time zone.', onSave, onClose } = props;
  const form = useZodForm({
    schema: deadlineSchema,
    defaultValues,
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Order home warranty"
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
      <InstantField control={form.control} name="dueAt" label="Due" timezone={timezone} hint={dueHint} />
      <StepperField
        control={form.control}
        name="remindDaysBefore"
        label="Reminder"
        hint="At 9:00 AM office time."
        min={0}
        max={MAX_REMIND_DAYS_BEFORE}
        formatValue={describeReminder}
      />
    </FormSheet>
  );
}
