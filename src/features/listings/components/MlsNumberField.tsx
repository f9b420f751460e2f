import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components/form';

/** Has the full keyboard, because many MLSs put letters in their numbers. */
export function MlsNumberField<Values extends FieldValues>(props: ComponentProps<typeof TextField<Values>>) {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={40}
      {...props}
    />
  );
}
