import { z } from 'zod';

import { deleteVendorReview, saveVendorReview } from '@/api/generated/api';
import type { VendorDetail } from '@/api/generated/api.schemas';
import { Field, FormSheet, RemoveButton, TextField, useField, useZodForm } from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';

import { StarInput } from './Stars';

const schema = z.object({ stars: z.number().min(1, 'Choose 1 to 5 stars.'), text: z.string() });

export function ReviewSheet({ detail, onClose }: { detail: VendorDetail; onClose: () => void }) {
  const { vendor, ownReview } = detail;
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema,
    defaultValues: { stars: ownReview?.stars ?? 0, text: ownReview?.text ?? '' },
    onSubmit: (input) => saveChange(saveVendorReview(vendor.id, input), 'Review saved'),
  });
  const starsField = useField<z.input<typeof schema>, number>({ control: form.control, name: 'stars' });
  return (
    <FormSheet form={form} title="Your review" onClose={onClose}>
      <Field label={`How was ${vendor.name}?`} errorMessage={starsField.errorMessage}>
        <StarInput stars={starsField.value} onChange={starsField.setValue} />
      </Field>
      <TextField
        control={form.control}
        name="text"
        label="Comment"
        hint="Only your colleagues see it. Clients never do."
        multiline
        maxLength={1000}
      />
      {ownReview && (
        <RemoveButton
          label="Remove review"
          question="Remove your review?"
          onRemove={() => saveChange(deleteVendorReview(vendor.id), 'Review removed')}
        />
      )}
    </FormSheet>
  );
}
