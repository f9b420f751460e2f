import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { getForm, getOfficeFormAnswers, listForms } from '@/api/generated/api';
import type { FormDetail } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';

export const formKeys = {
  list: ['forms', 'list'],
  detail: (formId: string) => ['forms', 'detail', formId],
  officeAnswers: (formId: string, officeId: string) => ['forms', 'answers', formId, officeId],
} as const;

// A form's fields are large, and nothing in the library can be changed offline.
const NOT_PERSISTED = { persist: false };

export function useFormsQuery() {
  return usePagedQuery(formKeys.list, (cursor) => listForms({ cursor }));
}

/** Loads the form that the route names. */
export function useRouteFormQuery() {
  const { formId } = useLocalSearchParams<{ formId: string }>();
  return useQuery({ queryKey: formKeys.detail(formId), queryFn: () => getForm(formId), meta: NOT_PERSISTED });
}

export function useOfficeAnswersQuery(formId: string, officeId: string) {
  return useQuery({
    queryKey: formKeys.officeAnswers(formId, officeId),
    queryFn: () => getOfficeFormAnswers(formId, officeId),
    staleTime: 0,
    meta: NOT_PERSISTED,
  });
}

/** Returns a function that caches the response to a change of a form. */
export function useStoreForm() {
  const queryClient = useQueryClient();
  return (detail: FormDetail) => {
    queryClient.setQueryData(formKeys.detail(detail.form.id), detail);
    void queryClient.invalidateQueries({ queryKey: formKeys.list });
  };
}
