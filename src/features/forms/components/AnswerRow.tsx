import Pencil from 'lucide-react-native/icons/pencil';

import type { FormQuestion } from '@/api/generated/api.schemas';
import { Button, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { describeAnswer } from '../answers';
import { AnswerInput } from './AnswerInput';

const ROW_STYLE = { paddingVertical: spacing.md };

interface AnswerRowProps {
  question: FormQuestion;
  answer: string;
  /** Shown for an empty answer, and on the button that empties it. */
  emptyText: string;
  canBeEmpty: boolean;
  errorMessage: string | null;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  onChange: (answer: string) => void;
}

/** A question with its answer. Pressing it opens its input in place. */
export function AnswerRow(props: AnswerRowProps) {
  const { question, answer, emptyText, canBeEmpty, errorMessage, isEditing, onEditingChange, onChange } =
    props;

  function finishWith(finalAnswer: string) {
    onChange(finalAnswer);
    onEditingChange(false);
  }

  if (isEditing) {
    return (
      <Column gap="xs" style={ROW_STYLE}>
        <AnswerInput
          question={question}
          initialAnswer={answer}
          errorMessage={errorMessage}
          onChange={onChange}
        />
        <Row gap="xl" justify="flex-end" wrap>
          {canBeEmpty && answer !== '' && (
            <Button variant="link" label="Clear" onPress={() => finishWith('')} />
          )}
          {question.defaultAnswer !== '' && answer !== question.defaultAnswer && (
            <Button variant="link" label="Use default" onPress={() => finishWith(question.defaultAnswer)} />
          )}
          <Button variant="link" label="Done" onPress={() => onEditingChange(false)} />
        </Row>
      </Column>
    );
  }
  return (
    <Touchable onPress={() => onEditingChange(true)} style={ROW_STYLE}>
      <Row gap="md">
        <Column fill gap="none">
          <Text variant="caption">{question.label}</Text>
          <Text variant={answer ? 'bodyStrong' : 'body'} color={answer ? undefined : 'foregroundMuted'}>
            {answer ? describeAnswer(question, answer) : emptyText}
          </Text>
          {errorMessage ? (
            <Text variant="captionMedium" color="negative">
              {errorMessage}
            </Text>
          ) : null}
        </Column>
        <Icon icon={Pencil} />
      </Row>
    </Touchable>
  );
}
