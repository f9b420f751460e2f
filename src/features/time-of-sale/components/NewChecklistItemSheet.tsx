import { z } from 'zod';

import { createTimeOfSaleItem } from '@/api/generated/api';
import {
  ChecklistItemMilestone,
  TimeOfSaleRuleResponsibleParty,
  type TransactionOverview,
} from '@/api/generated/api.schemas';
import { ChoiceField, FormSheet, SwitchField, TextField, useZodForm } from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { requireText } from '@/lib/validation';

import { MILESTONE_OPTIONS, RESPONSIBLE_PARTY_OPTIONS } from '../labels';

const itemSchema = z.object({
  label: requireText('Say what’s needed.'),
  milestone: z.enum(ChecklistItemMilestone),
  responsibleParty: z.enum(TimeOfSaleRuleResponsibleParty),
  required: z.boolean(),
});

interface NewChecklistItemSheetProps {
  transaction: TransactionOverview;
  onClose: () => void;
}

export function NewChecklistItemSheet({ transaction, onClose }: NewChecklistItemSheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: itemSchema,
    defaultValues: { label: '', milestone: 'before_closing', responsibleParty: 'seller', required: true },
    onSubmit: (input) => saveChange(createTimeOfSaleItem(transaction.id, input), 'Item added'),
  });
  const { control } = form;
  return (
    <FormSheet form={form} title="Add item" onClose={onClose}>
      <TextField control={control} name="label" label="What’s needed" placeholder="Well water test" />
      <ChoiceField control={control} name="milestone" label="Due" options={MILESTONE_OPTIONS} />
      <ChoiceField
        control={control}
        name="responsibleParty"
        label="Who provides it"
        options={RESPONSIBLE_PARTY_OPTIONS}
      />
      <SwitchField
        control={control}
        name="required"
        label="Required"
        hint="Closing asks first while it’s open."
      />
    </FormSheet>
  );
}
