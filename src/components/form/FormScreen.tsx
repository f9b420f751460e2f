import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Column, Screen, StackHeader } from '@/components/ui';

import { FormError, SubmitButton } from './FormParts';
import { useDiscardGuard } from './useDiscardGuard';
import type { ZodForm } from './useZodForm';

interface FormScreenProps<Values extends FieldValues> {
  form: Pick<ZodForm<Values>, 'control' | 'submit'>;
  title: string;
  submitLabel?: string;
  offlineMessage?: string;
  children: ReactNode;
}

/** An online-only form on its own screen, with its error, its submit button and a question before input is lost. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  submitLabel = 'Save',
  offlineMessage = 'Saving this needs a connection.',
  children,
}: FormScreenProps<Values>) {
  useDiscardGuard(form.control);
  return (
    <Screen
      header={<StackHeader title={title} />}
      offlineMessage={offlineMessage}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
