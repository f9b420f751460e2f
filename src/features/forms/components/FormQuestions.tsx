import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState } from 'react';

import type { FormQuestion, FormQuestionnaire } from '@/api/generated/api.schemas';
import { Card, Column, Icon, IconTile, ListGroup, ListRow, Section } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { type Answers, lacksDefault } from '../answers';
import { AnswerInput } from './AnswerInput';
import { AnswerRow } from './AnswerRow';

const UNANSWERED_MESSAGE = 'The form needs this.';

interface FormQuestionsProps {
  questionnaire: FormQuestionnaire;
  /** The agent's own answers. A question without one takes its default. */
  answers: Answers;
  onChange: (answers: Answers) => void;
  /** Marks the questions without a default that are still unanswered. */
  marksUnanswered?: boolean;
}

/** The forms that apply and their questions. Renders nothing when no form applies. */
export function FormQuestions({ questionnaire, answers, onChange, marksUnanswered }: FormQuestionsProps) {
  const { formTitles, questions } = questionnaire;
  const [showsDefaults, setShowsDefaults] = useState(false);
  const [editedKey, setEditedKey] = useState<string | null>(null);
  if (formTitles.length === 0) return null;

  const getAnswer = ({ key, defaultAnswer }: FormQuestion) => answers[key] ?? defaultAnswer;
  const changeAnswer = ({ key }: FormQuestion, answer: string) => onChange({ ...answers, [key]: answer });

  function getErrorMessage(question: FormQuestion) {
    const isUnanswered = question.isRequired && getAnswer(question) === '';
    return isUnanswered && (marksUnanswered || !lacksDefault(question)) ? UNANSWERED_MESSAGE : question.error;
  }

  const openQuestions = questions.filter(lacksDefault);
  const defaultedQuestions = questions.filter((question) => !lacksDefault(question));
  return (
    <Section title={formTitles.length > 1 ? 'Written on these forms' : 'Written on this form'}>
      <ListGroup>
        {formTitles.map((title, index) => (
          <ListRow key={index} title={title} leading={<IconTile icon={FileCheck} />} />
        ))}
      </ListGroup>
      {openQuestions.length > 0 && (
        <Card>
          <Column gap="lg">
            {openQuestions.map((question) => (
              <AnswerInput
                key={question.key}
                question={question}
                initialAnswer={getAnswer(question)}
                errorMessage={getErrorMessage(question)}
                onChange={(answer) => changeAnswer(question, answer)}
              />
            ))}
          </Column>
        </Card>
      )}
      {defaultedQuestions.length > 0 && (
        <ListGroup>
          <ListRow
            title={formatCount(defaultedQuestions.length, 'more blank')}
            subtitle="Optional, or already filled in"
            trailing={<Icon icon={showsDefaults ? ChevronUp : ChevronDown} />}
            onPress={() => setShowsDefaults(!showsDefaults)}
          />
          {defaultedQuestions
            .filter((question) => showsDefaults || question.key === editedKey || getErrorMessage(question))
            .map((question) => (
              <AnswerRow
                key={question.key}
                question={question}
                answer={getAnswer(question)}
                emptyText="Left blank"
                canBeEmpty={!question.isRequired}
                errorMessage={getErrorMessage(question)}
                isEditing={question.key === editedKey}
                onEditingChange={(isEditing) => setEditedKey(isEditing ? question.key : null)}
                onChange={(answer) => changeAnswer(question, answer)}
              />
            ))}
        </ListGroup>
      )}
    </Section>
  );
}
