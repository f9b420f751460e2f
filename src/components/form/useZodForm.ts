import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ErrorMessages, getErrorMessage } from '@/api/errors';

interface ZodFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** A rejection shows under the fields that the server names, or else in `FormError`. */
  onSubmit: (output: Output) => Promise<unknown>;
  errorMessages?: ErrorMessages;
}

export type ZodForm<Values extends FieldValues, Output = FieldValues> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  submit: () => void;
  /** Call it when a submission only opened a review that the user left, so that the discard guard applies again. */
  resumeEditing: () => void;
};

export function useZodForm<Values extends FieldValues, Output extends FieldValues>(
  options: ZodFormOptions<Values, Output>,
): ZodForm<Values, Output> {
  const { schema, defaultValues, onSubmit, errorMessages } = options;
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  function isFieldPath(path: string): path is FieldPath<Values> {
    return get(form.getValues(), path) !== undefined;
  }

  function showServerError(error: unknown) {
    const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error, errorMessages) });
    for (const [index, [path, message]] of fieldErrors.entries()) {
      form.setError(isFieldPath(path) ? path : 'root', { message }, { shouldFocus: index === 0 });
    }
  }

  function submit() {
    if (!isSubmitting) void form.handleSubmit((output) => onSubmit(output).catch(showServerError))();
  }

  function resumeEditing() {
    form.reset(undefined, { keepValues: true, keepDirty: true, keepDefaultValues: true });
  }

  return { ...form, submit, resumeEditing };
}
