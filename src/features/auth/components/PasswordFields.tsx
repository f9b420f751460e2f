import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { PasswordField } from '@/components/form';

const MIN_PASSWORD_LENGTH = 12;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

type PasswordFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof PasswordField<Values>>,
  'label'
>;

export function CurrentPasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  return (
    <PasswordField label="Password" autoFocus autoComplete="current-password" enterKeyHint="go" {...props} />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  return (
    <PasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}
