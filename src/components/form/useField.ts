import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './Field';

interface FieldController<Value> {
  value: Value;
  setValue: (value: Value) => void;
  markTouched: () => void;
  /** Lets the form focus the input, and so scroll to it, when it is invalid. */
  registerInput: (input: unknown) => void;
  errorMessage: string | undefined;
}

/** Subscribes to one field, so that a keystroke renders that field and not the form. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
}: Pick<FieldProps<Values, Value>, 'control' | 'name'>): FieldController<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    setValue: field.onChange,
    markTouched: field.onBlur,
    registerInput: field.ref,
    errorMessage: fieldState.error?.message,
  };
}
