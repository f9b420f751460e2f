import { z } from 'zod';

import { createUtility, deleteUtility, updateUtility } from '@/api/generated/api';
import { type TransactionOverview, type Utility, UtilityType } from '@/api/generated/api.schemas';
import { ChoiceField, DateField, FormSheet, RemoveButton, TextField, useZodForm } from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { optionalTextSchema, requireText, requireValue } from '@/lib/validation';

import { UTILITY_TYPE_OPTIONS } from '../utilityTypes';

const utilitySchema = z.object({
  type: requireValue(z.enum(UtilityType), 'Choose a type.'),
  provider: requireText('Enter the provider.'),
  accountNote: optionalTextSchema,
  transferOn: z.string().nullable(),
});

interface UtilitySheetProps {
  transaction: TransactionOverview;
  /** Leave it out to add a utility. */
  utility?: Utility;
  onClose: () => void;
}

export function UtilitySheet({ transaction, utility, onClose }: UtilitySheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: utilitySchema,
    defaultValues: {
      type: utility?.type ?? null,
      provider: utility?.provider ?? '',
      accountNote: utility?.accountNote ?? '',
      transferOn: utility ? utility.transferOn : transaction.closeDate,
    },
    onSubmit: (input) =>
      utility
        ? saveChange(updateUtility(utility.id, input), 'Utility saved')
        : saveChange(createUtility(transaction.id, input), 'Utility added'),
  });

  return (
    <FormSheet form={form} title={utility ? 'Edit utility' : 'Add utility'} onClose={onClose}>
      <ChoiceField control={form.control} name="type" label="Type" options={UTILITY_TYPE_OPTIONS} />
      <TextField control={form.control} name="provider" label="Provider" autoCapitalize="words" />
      <TextField control={form.control} name="accountNote" label="Account note" maxLength={500} />
      <DateField
        isClearable
        control={form.control}
        name="transferOn"
        label="Transfer date"
        timezone={transaction.timezone}
      />
      {utility && (
        <RemoveButton
          label="Remove utility"
          question={`Remove ${utility.provider}?`}
          onRemove={() => saveChange(deleteUtility(utility.id), 'Utility removed')}
        />
      )}
    </FormSheet>
  );
}
