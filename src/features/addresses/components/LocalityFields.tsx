import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { getLocality } from '@/api/generated/api';
import type { Locality } from '@/api/generated/api.schemas';
import { Field, type FieldProps, TextField, useField } from '@/components/form';
import { Input } from '@/components/ui';

type OptionalText = string | null | undefined;

const ZIP_CODE_LENGTH = 5;

interface PostalCodeFieldProps<Values extends FieldValues> extends FieldProps<Values, OptionalText> {
  /** Called when a typed ZIP code is a known one. */
  onLocalityFound: (locality: Locality) => void;
}

export function PostalCodeField<Values extends FieldValues>({
  label,
  hint,
  onLocalityFound,
  ...props
}: PostalCodeFieldProps<Values>) {
  const { value, setValue, markTouched, registerInput, errorMessage } = useField<Values, OptionalText>(props);
  const lookup = useMutation({ mutationFn: (postalCode: string) => getLocality({ postalCode }) });

  function changeText(text: string) {
    const postalCode = text.replace(/\D/g, '').slice(0, ZIP_CODE_LENGTH);
    setValue(postalCode);
    // Drops the answer for a ZIP code that has been edited since.
    lookup.reset();
    if (postalCode.length === ZIP_CODE_LENGTH) {
      lookup.mutate(postalCode, { onSuccess: (locality) => onLocalityFound(locality) });
    }
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Input
        ref={registerInput}
        label={label}
        value={value ?? ''}
        onChangeText={changeText}
        onBlur={markTouched}
        isInvalid={errorMessage !== undefined}
        inputMode="numeric"
      />
    </Field>
  );
}

export function StateField<Values extends FieldValues>(props: FieldProps<Values, OptionalText>) {
  return (
    <TextField
      formatText={(text) => text.toUpperCase()}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={2}
      {...props}
    />
  );
}
