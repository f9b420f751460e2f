import { useState } from 'react';
import { z } from 'zod';

import { checkOfferMls } from '@/api/generated/api';
import { FormSheet, useZodForm } from '@/components/form';
import { ListRow } from '@/components/ui';
import { MlsNumberField } from '@/features/listings';
import { requireText } from '@/lib/validation';

import { useWriter } from '../draft/WriterContext';
import { WRITER_ERROR_MESSAGES } from '../errorMessages';

export const mlsNumberSchema = z.object({ mlsNumber: requireText('Enter the MLS number.') });

/** Adds or corrects the MLS number of an offer that was started by hand. */
export function MlsNumberRow() {
  const { mlsNumber } = useWriter().draft;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="MLS number"
        subtitle={mlsNumber ?? 'Add it to fill in the rest'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MlsNumberSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function MlsNumberSheet({ onClose }: { onClose: () => void }) {
  const { draft, editor } = useWriter();
  const form = useZodForm({
    schema: mlsNumberSchema,
    defaultValues: { mlsNumber: draft.mlsNumber ?? '' },
    errorMessages: WRITER_ERROR_MESSAGES,
    onSubmit: (input) => editor.applyChange(() => checkOfferMls(draft.id, input)).then(onClose),
  });
  return (
    <FormSheet form={form} title="Fill in from the MLS" submitLabel="Look it up" onClose={onClose}>
      <MlsNumberField
        control={form.control}
        name="mlsNumber"
        label="MLS number"
        hint="What you have typed stays as it is."
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
