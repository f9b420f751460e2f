import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner, Button, type ButtonProps, Sheet } from '../ui';

interface SubmittableForm<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  submit: () => void;
}

/** The form's error that belongs to no field. */
export function FormError<Values extends FieldValues>({ form }: { form: SubmittableForm<Values> }) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Banner tone="negative" title={message} /> : null;
}

type SubmitButtonProps<Values extends FieldValues> = Omit<ButtonProps, 'onPress'> & {
  form: SubmittableForm<Values>;
};

export function SubmitButton<Values extends FieldValues>({
  form,
  ...buttonProps
}: SubmitButtonProps<Values>) {
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button onPress={form.submit} isLoading={isSubmitting} {...buttonProps} />;
}

interface FormSheetProps<Values extends FieldValues> {
  form: SubmittableForm<Values>;
  title: string;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, with its error, its submit button and a question before input is lost. */
export function FormSheet<Values extends FieldValues>({
  form,
  title,
  submitLabel = 'Save',
  onClose,
  children,
}: FormSheetProps<Values>) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
