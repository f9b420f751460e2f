import type { CountingOverride } from '@/api/generated/api.schemas';
import { FormSheet, useZodForm } from '@/components/form';
import { Text } from '@/components/ui';

import { countingOverrideSchema } from '../countingOverride';
import { CountingOverrideFields } from './CountingOverrideFields';

interface CountingOverrideSheetProps {
  title: string;
  /** The rule that applies without the override. */
  baseDescription?: string;
  override: CountingOverride;
  onSave: (override: CountingOverride) => unknown;
  onClose: () => void;
}

export function CountingOverrideSheet({
  title,
  baseDescription,
  override,
  onSave,
  onClose,
}: CountingOverrideSheetProps) {
  const form = useZodForm({
    schema: countingOverrideSchema,
    defaultValues: override,
    async onSubmit(values) {
      await onSave(values);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      {baseDescription ? <Text color="foregroundMuted">{baseDescription}</Text> : null}
      <CountingOverrideFields control={form.control} />
    </FormSheet>
  );
}
