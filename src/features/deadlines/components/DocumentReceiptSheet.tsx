import { z } from 'zod';

import type { Deadline } from '@/api/generated/api.schemas';
import { DateField, FormSheet, useZodForm } from '@/components/form';
import { getToday } from '@/lib/dates';

import { useDeadlineMutations } from '../hooks/useDeadlineMutations';

const receiptSchema = z.object({ documentReceivedOn: z.string().nullable() });

export function DocumentReceiptSheet({ deadline, onClose }: { deadline: Deadline; onClose: () => void }) {
  const { updateDeadline } = useDeadlineMutations();
  const form = useZodForm({
    schema: receiptSchema,
    defaultValues: { documentReceivedOn: deadline.documentReceivedOn ?? getToday(deadline.timezone) },
    onSubmit: (changes) => updateDeadline(deadline, changes).then(onClose),
  });
  return (
    <FormSheet form={form} title={`Receipt of the ${deadline.documentName ?? 'document'}`} onClose={onClose}>
      <DateField
        control={form.control}
        name="documentReceivedOn"
        label="Received on"
        hint="The period is counted from the next day."
        timezone={deadline.timezone}
        isClearable={deadline.documentReceivedOn !== null}
      />
    </FormSheet>
  );
}
