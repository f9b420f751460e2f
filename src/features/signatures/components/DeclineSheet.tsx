import { z } from 'zod';

import { declineInPerson } from '@/api/generated/api';
import type { SignatureRequest } from '@/api/generated/api.schemas';
import { FormSheet, TextField, useZodForm } from '@/components/form';
import { optionalTextSchema } from '@/lib/validation';

import { SIGNATURE_ERROR_MESSAGES } from '../signatureTexts';

const declineFormSchema = z.object({ reason: optionalTextSchema });

interface DeclineSheetProps {
  signerId: string;
  onDeclined: (request: SignatureRequest) => void;
  onClose: () => void;
}

export function DeclineSheet({ signerId, onDeclined, onClose }: DeclineSheetProps) {
  const form = useZodForm({
    schema: declineFormSchema,
    defaultValues: { reason: '' },
    errorMessages: SIGNATURE_ERROR_MESSAGES,
    onSubmit: async (values) => onDeclined(await declineInPerson(signerId, values)),
  });
  return (
    <FormSheet form={form} title="Decline to sign?" submitLabel="Decline to sign" onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label="Why (optional)"
        hint="Declining ends this request for everyone who was asked to sign."
        multiline
        maxLength={500}
      />
    </FormSheet>
  );
}
