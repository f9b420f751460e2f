import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { EarnestOutcomeInputEarnestDisposition } from '@/api/generated/api.schemas';
import { ChoiceField, MoneyField } from '@/components/form';
import type { Option } from '@/components/ui';
import { requireValue } from '@/lib/validation';

export const earnestOutcomeSchema = z.object({
  earnestDisposition: requireValue(
    z.enum(EarnestOutcomeInputEarnestDisposition),
    'Choose what happens to the earnest money.',
  ),
  earnestCents: z
    .number()
    .nullable()
    .transform((cents) => cents ?? 0),
  sellerShareCents: z.number().nullable(),
});

const DISPOSITION_OPTIONS: Option<EarnestOutcomeInputEarnestDisposition>[] = [
  { value: 'returned_to_buyer', label: 'Back to the buyer' },
  { value: 'paid_to_seller', label: 'To the seller' },
  { value: 'split', label: 'Split' },
  { value: 'disputed', label: 'Disputed', description: 'You can record the outcome later.' },
  { value: 'not_deposited', label: 'Never deposited' },
];

/** For a form that includes `earnestOutcomeSchema`, inside its `FormProvider`. */
export function EarnestOutcomeFields() {
  const { control } = useFormContext<z.input<typeof earnestOutcomeSchema>>();
  const disposition = useWatch({ control, name: 'earnestDisposition' });
  return (
    <>
      <ChoiceField
        control={control}
        name="earnestDisposition"
        label="Earnest money"
        options={DISPOSITION_OPTIONS}
      />
      {disposition !== 'not_deposited' && (
        <MoneyField control={control} name="earnestCents" label="Amount deposited" />
      )}
      {disposition === 'split' && (
        <MoneyField
          control={control}
          name="sellerShareCents"
          label="Seller’s share"
          hint="The buyer gets the rest."
        />
      )}
    </>
  );
}
