import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { changeTransactionStatus } from '@/api/generated/api';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { DateField, FormSheet, useZodForm } from '@/components/form';
import { confirmAction } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { getChecklistQueryOptions } from '@/features/time-of-sale';
import { getToday } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { STATUS_ERROR_MESSAGES } from '../labels';

const closingSchema = z.object({ closedOn: z.string() });

export function ClosingSheet({
  transaction,
  onClose,
}: {
  transaction: TransactionOverview;
  onClose: () => void;
}) {
  const { id, closeDate, timezone } = transaction;
  const queryClient = useQueryClient();
  const saveChange = useSaveChange(onClose);
  const today = getToday(timezone);

  async function markClosed({ closedOn }: z.output<typeof closingSchema>) {
    const items = await queryClient.fetchQuery({
      ...getChecklistQueryOptions(id),
      staleTime: 0,
      networkMode: 'always',
    });
    const openLabels = items.filter((item) => item.isOutstanding).map((item) => item.label);
    const allowsOpenItems = openLabels.length > 0;
    if (allowsOpenItems && !(await confirmOpenItems(openLabels))) return;
    await saveChange(
      changeTransactionStatus(id, { status: 'closed', closedOn, allowsOpenItems }),
      'Marked closed',
    );
  }

  const form = useZodForm({
    schema: closingSchema,
    defaultValues: { closedOn: closeDate !== null && closeDate < today ? closeDate : today },
    errorMessages: STATUS_ERROR_MESSAGES,
    onSubmit: markClosed,
  });

  return (
    <FormSheet form={form} title="Mark closed" submitLabel="Close transaction" onClose={onClose}>
      <DateField
        control={form.control}
        name="closedOn"
        label="Closed on"
        hint="Deadlines up to closing are marked done."
        timezone={timezone}
      />
    </FormSheet>
  );
}

function confirmOpenItems(labels: string[]): Promise<boolean> {
  return confirmAction({
    title: `Close with ${formatCount(labels.length, 'required item')} open?`,
    message: labels.join('\n'),
    confirmLabel: 'Close anyway',
    cancelLabel: 'Not yet',
    isDestructive: true,
  });
}
