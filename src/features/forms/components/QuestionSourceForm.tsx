import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { type AssignedQuestion, AssignedQuestionAnswerType } from '@/api/generated/api.schemas';
import { ChoiceField, FormError, SubmitButton, SwitchField, TextField, useZodForm } from '@/components/form';
import { Chip, Column, Row } from '@/components/ui';
import { optionalTextSchema, requireText } from '@/lib/validation';

import { FORM_ERROR_MESSAGES } from '../formTexts';

const TEXT_ANSWER_TYPES = [
  { value: 'text', label: 'Text' },
  { value: 'amount', label: 'Dollars' },
  { value: 'days', label: 'Days' },
  { value: 'date', label: 'Date' },
  { value: 'percent', label: 'Percent' },
  { value: 'years', label: 'Years' },
];
const CHECKBOX_ANSWER_TYPES = [
  { value: 'yes_no', label: 'Yes or no', description: 'Yes checks this box.' },
  { value: 'choice', label: 'One of several', description: 'Give each of its boxes the same question.' },
  {
    value: 'multiple_choice',
    label: 'Any of several',
    description: 'Give each of its boxes the same question.',
  },
];

function hasOptions(answerType: AssignedQuestionAnswerType): boolean {
  return answerType === 'choice' || answerType === 'multiple_choice';
}

// Nested under `question` like the request, so that the server's field errors find their inputs.
const questionSchema = z.object({
  question: z.object({
    label: requireText('Enter the question.'),
    answerType: z.enum(AssignedQuestionAnswerType),
    optionLabel: optionalTextSchema,
    isRequired: z.boolean(),
  }),
});

interface QuestionSourceFormProps {
  isCheckbox: boolean;
  question: AssignedQuestion | null;
  /** The question of the nearest earlier checkbox, which this one may be another option of. */
  previousQuestion: AssignedQuestion | null;
  onSave: (question: AssignedQuestion) => Promise<unknown>;
  onEditedChange: (isEdited: boolean) => void;
}

export function QuestionSourceForm({
  isCheckbox,
  question,
  previousQuestion,
  onSave,
  onEditedChange,
}: QuestionSourceFormProps) {
  const form = useZodForm({
    schema: questionSchema,
    defaultValues: {
      question: {
        label: question?.label ?? '',
        answerType: question?.answerType ?? (isCheckbox ? 'yes_no' : 'text'),
        optionLabel: question?.optionLabel ?? '',
        isRequired: question?.isRequired ?? true,
      },
    },
    errorMessages: FORM_ERROR_MESSAGES,
    onSubmit: ({ question: values }) =>
      onSave({ ...values, optionLabel: hasOptions(values.answerType) ? values.optionLabel : null }),
  });
  const { control } = form;
  const answerType = useWatch({ control, name: 'question.answerType' });
  const { isDirty } = useFormState({ control });
  useEffect(() => {
    onEditedChange(isDirty);
    return () => onEditedChange(false);
  }, [isDirty, onEditedChange]);

  return (
    <Column gap="lg">
      {isCheckbox && !question && previousQuestion && hasOptions(previousQuestion.answerType) && (
        <Row>
          <Chip
            label={`Another answer to “${previousQuestion.label}”`}
            onPress={() => form.reset({ question: { ...previousQuestion, optionLabel: '' } })}
          />
        </Row>
      )}
      <TextField control={control} name="question.label" label="Question for the agent" maxLength={200} />
      <ChoiceField
        control={control}
        name="question.answerType"
        label="Kind of answer"
        options={isCheckbox ? CHECKBOX_ANSWER_TYPES : TEXT_ANSWER_TYPES}
      />
      {hasOptions(answerType) && (
        <TextField
          control={control}
          name="question.optionLabel"
          label="Answer that checks this box"
          maxLength={200}
        />
      )}
      <SwitchField control={control} name="question.isRequired" label="Needs an answer" />
      <FormError form={form} />
      <SubmitButton form={form} label="Save question" />
    </Column>
  );
}
