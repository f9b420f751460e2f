import { z } from 'zod';

import { deleteTimeOfSaleItem, updateTimeOfSaleItem } from '@/api/generated/api';
import {
  type ChecklistItem,
  ChecklistItemStatus,
  type TransactionOverview,
} from '@/api/generated/api.schemas';
import { ChoiceField, DateField, FormSheet, RemoveButton, TextField, useZodForm } from '@/components/form';
import { Text } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { DocumentField } from '@/features/documents';
import { formatCount } from '@/lib/text';
import { optionalTextSchema } from '@/lib/validation';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
  { value: 'waived', label: 'Waived' },
];

const itemSchema = z.object({
  status: z.enum(ChecklistItemStatus),
  issuedOn: z.string().nullable(),
  documentId: z.string().nullable(),
  note: optionalTextSchema,
});

interface ChecklistItemSheetProps {
  transaction: TransactionOverview;
  item: ChecklistItem;
  onClose: () => void;
}

export function ChecklistItemSheet({ transaction, item, onClose }: ChecklistItemSheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: itemSchema,
    defaultValues: {
      status: item.status,
      issuedOn: item.issuedOn,
      documentId: item.documentId,
      note: item.note ?? '',
    },
    onSubmit: (input) => saveChange(updateTimeOfSaleItem(item.id, input), 'Item saved'),
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={item.label} onClose={onClose}>
      {item.jurisdiction ? (
        <Text color="foregroundMuted">From your brokerage’s rules for {item.jurisdiction}.</Text>
      ) : null}
      <ChoiceField control={control} name="status" label="Status" options={STATUS_OPTIONS} />
      {item.validDayCount !== null && (
        <DateField
          control={control}
          name="issuedOn"
          label="Issued on"
          hint={`It’s valid for ${formatCount(item.validDayCount, 'day')}.`}
          timezone={transaction.timezone}
        />
      )}
      <DocumentField
        control={control}
        name="documentId"
        label="Document"
        transactionId={transaction.id}
        uploadName={item.label}
      />
      <TextField multiline control={control} name="note" label="Note" maxLength={500} />
      {item.jurisdiction === null && (
        <RemoveButton
          label="Remove item"
          question={`Remove “${item.label}”?`}
          onRemove={() => saveChange(deleteTimeOfSaleItem(item.id), 'Item removed')}
        />
      )}
    </FormSheet>
  );
}
