import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import type { FormQuestion } from '@/api/generated/api.schemas';
import {
  ChoiceField,
  DateField,
  MoneyField,
  MultipleChoiceField,
  NumberField,
  TextField,
} from '@/components/form';
import { joinFacts } from '@/lib/text';

import { type AnswerValues, parseAnswer, serializeAnswer } from '../answers';

const MAX_ANSWER_LENGTH = 10_000;

interface AnswerInputProps {
  question: FormQuestion;
  /** Read once, so that a server's response cannot replace what is being typed. */
  initialAnswer: string;
  errorMessage: string | null;
  onChange: (answer: string) => void;
}

/** The input that suits the question's type. */
export function AnswerInput({ question, initialAnswer, errorMessage, onChange }: AnswerInputProps) {
  const { timezone } = useCurrentUser().office;
  const { control, subscribe, setError, clearErrors } = useForm<AnswerValues>({
    defaultValues: parseAnswer(initialAnswer),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && onChange(serializeAnswer(question, values)),
      }),
    [subscribe, onChange, question],
  );
  useEffect(() => {
    if (errorMessage === null) return clearErrors();
    for (const name of ['text', 'number', 'options'] as const) setError(name, { message: errorMessage });
  }, [errorMessage, setError, clearErrors]);

  const { label, section, options, answerType } = question;
  const fieldProps = { control, label, hint: joinFacts(section && `Form ${section}`, question.hint) };
  switch (answerType) {
    case 'text':
      return <TextField {...fieldProps} name="text" maxLength={MAX_ANSWER_LENGTH} />;
    case 'amount':
      return <MoneyField {...fieldProps} name="number" />;
    case 'percent':
      return <NumberField {...fieldProps} name="number" unit="%" scale={100} decimalPlaces={2} />;
    case 'days':
    case 'years':
      return <NumberField {...fieldProps} name="number" unit={answerType} />;
    case 'date':
      return <DateField {...fieldProps} name="text" timezone={timezone} isClearable />;
    case 'multiple_choice':
      return <MultipleChoiceField {...fieldProps} name="options" options={options} />;
    case 'choice':
    case 'yes_no':
      return <ChoiceField {...fieldProps} name="text" options={options} />;
  }
}
