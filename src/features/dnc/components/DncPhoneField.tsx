import type { FieldValues } from 'react-hook-form';

import { type FieldProps, PhoneField } from '@/components/form';
import type { InputProps } from '@/components/ui';
import { formatPhone } from '@/lib/phone';
import { requireText } from '@/lib/validation';

export const dncPhoneSchema = requireText('Enter a 10-digit number');

/** Pasted text with words or an extension stays as it is, and the server finds the number in it. */
function formatPlainNumber(text: string): string {
  return /^[\d\s().+-]*$/.test(text) ? formatPhone(text) : text;
}

type DncPhoneFieldProps<Values extends FieldValues> = FieldProps<Values, string | null | undefined> &
  Omit<InputProps, 'value' | 'onChangeText'>;

export function DncPhoneField<Values extends FieldValues>(props: DncPhoneFieldProps<Values>) {
  return <PhoneField formatText={formatPlainNumber} autoComplete="off" {...props} />;
}
