import { useEffect } from 'react';
import { type FieldPath, get, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import { ApiError } from '@/api/errors';
import type { Finding, OfferTerms } from '@/api/generated/api.schemas';

import type { DraftEditor } from '../draft/DraftEditor';

export function isTermPath(form: UseFormReturn<OfferTerms>, path: string): path is FieldPath<OfferTerms> {
  return get(form.getValues(), path) !== undefined;
}

/** Shows the server's errors under their inputs. An empty input stays unmarked until `marksEmptyFields`. */
export function useFindingErrors(
  form: UseFormReturn<OfferTerms>,
  editor: DraftEditor,
  findings: Finding[],
  marksEmptyFields: boolean,
): void {
  const saveError = useStore(editor.saveStore, (state) => state.error);

  useEffect(() => {
    const refusedFields = saveError instanceof ApiError ? Object.entries(saveError.fields) : [];
    const errors = [
      ...findings.filter(({ severity }) => severity === 'error'),
      ...refusedFields.map(([path, message]) => ({ field: path.replace(/^terms\./, ''), message })),
    ];
    form.clearErrors();
    for (const { field, message } of errors) {
      if (isTermPath(form, field) && (marksEmptyFields || form.getValues(field)))
        form.setError(field, { message });
    }
  }, [form, findings, saveError, marksEmptyFields]);
}
