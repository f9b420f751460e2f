import { z } from 'zod';

import { FormError, SubmitButton, TextField, useZodForm } from '@/components/form';
import { Column } from '@/components/ui';
import { requireText } from '@/lib/validation';

import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';

const schema = z.object({ code: requireText('Enter one of your recovery codes.') });

export function RecoveryCodeForm({ onSubmit }: { onSubmit: (code: string) => Promise<unknown> }) {
  const form = useZodForm({
    schema,
    defaultValues: { code: '' },
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <Column>
      <TextField
        control={form.control}
        name="code"
        label="Recovery code"
        hint="Each of your recovery codes works once."
        placeholder="XXXX-XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Use this code" />
    </Column>
  );
}
