import { useWatch } from 'react-hook-form';

import { FormQuestions } from '@/features/forms';

import { useWriter } from '../draft/WriterContext';

export function OfferFormQuestions() {
  const { draft, form, targetField } = useWriter();
  const answers = useWatch({ control: form.control, name: 'formAnswers' });
  return (
    <FormQuestions
      questionnaire={draft.formQuestionnaire}
      answers={answers}
      marksUnanswered={targetField?.startsWith('formAnswers')}
      onChange={(changedAnswers) => form.setValue('formAnswers', changedAnswers, { shouldDirty: true })}
    />
  );
}
