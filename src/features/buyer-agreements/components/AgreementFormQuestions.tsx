import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type Control, type FieldValues, useController, useWatch } from 'react-hook-form';

import { listBuyerAgreementFormQuestions } from '@/api/generated/api';
import { Banner } from '@/components/ui';
import { FormQuestions } from '@/features/forms';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import type { AgreementValues } from '../agreementForm';

const STATE_CODE_LENGTH = 2;

/** The questions of the brokerage's own form, if it has one for the chosen state. */
export function AgreementFormQuestions({
  control,
}: {
  control: Control<AgreementValues, unknown, FieldValues>;
}) {
  const { field, formState } = useController({ control, name: 'formAnswers' });
  const stateCode = useWatch({ control, name: 'stateCode' });
  const buyers = useDebouncedValue(useWatch({ control, name: 'buyers' }));
  const request = {
    stateCode,
    buyerNames: buyers.map(({ name }) => name),
    formAnswers: useDebouncedValue(field.value),
  };
  const query = useQuery({
    queryKey: ['buyer-agreement-questions', request],
    queryFn: () => listBuyerAgreementFormQuestions(request),
    enabled: stateCode.length === STATE_CODE_LENGTH,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

  if (query.isError) {
    return (
      <Banner
        tone="warning"
        title="Couldn’t check for this state’s form"
        action={{ label: 'Retry', isLoading: query.isFetching, onPress: query.refetch }}
      />
    );
  }
  return (
    query.data && (
      <FormQuestions
        questionnaire={query.data}
        answers={field.value}
        marksUnanswered={formState.isSubmitted}
        onChange={field.onChange}
      />
    )
  );
}
