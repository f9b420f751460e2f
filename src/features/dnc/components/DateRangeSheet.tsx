import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { DateField, FormSheet, useZodForm } from '@/components/form';

const dateRangeSchema = z
  .object({ fromOn: z.string().nullable(), toOn: z.string().nullable() })
  .refine(({ fromOn, toOn }) => !fromOn || !toOn || fromOn <= toOn, {
    path: ['toOn'],
    message: 'This can’t be before the first day.',
  });

export type DateRange = z.infer<typeof dateRangeSchema>;

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps) {
  const { timezone } = useCurrentUser().office;
  const form = useZodForm({
    schema: dateRangeSchema,
    defaultValues: range,
    onSubmit(values) {
      onChange(values);
      onClose();
      return Promise.resolve();
    },
  });

  return (
    <FormSheet form={form} title="Dates" submitLabel="Show checks" onClose={onClose}>
      <DateField isClearable control={form.control} name="fromOn" label="First day" timezone={timezone} />
      <DateField isClearable control={form.control} name="toOn" label="Last day" timezone={timezone} />
    </FormSheet>
  );
}
