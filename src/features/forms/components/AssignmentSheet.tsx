import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { assignFormField } from '@/api/generated/api';
import type { FieldAssignment, FormDetail, FormField } from '@/api/generated/api.schemas';
import { Banner, Button, FilterChips, Sheet } from '@/components/ui';

import {
  describeAssignment,
  describeField,
  type FieldSource,
  findAssignment,
  findNextUnassignedField,
  listContinuationChoices,
  listSignerChoices,
  listValueChoices,
} from '../assignments';
import { FORM_ERROR_MESSAGES } from '../formTexts';
import { FieldExcerpt } from './FieldExcerpt';
import { QuestionSourceForm } from './QuestionSourceForm';
import { SourceChoiceList } from './SourceChoiceList';
import { useStoreForm } from '../hooks/formQueries';

type SourceType = 'value' | 'question' | 'signer' | 'continuation';

const CHECKBOX_SOURCE_TYPES = [
  { value: 'value', label: 'Value' },
  { value: 'question', label: 'Question' },
] as const;
const TEXT_SOURCE_TYPES = [
  ...CHECKBOX_SOURCE_TYPES,
  { value: 'signer', label: 'Signer' },
  { value: 'continuation', label: 'Next line' },
] as const;

interface AssignmentSheetProps {
  detail: FormDetail;
  field: FormField;
  /** Called with `undefined` to close the sheet. */
  onSelect: (fieldId: string | undefined) => void;
}

/** Chooses what goes in one field. Filling an empty field moves on to the next empty one. */
export function AssignmentSheet({ detail, field, onSelect }: AssignmentSheetProps) {
  const storeForm = useStoreForm();
  const [isQuestionEdited, setIsQuestionEdited] = useState(false);
  const assignment = findAssignment(detail, field.id);
  const nextFieldId = findNextUnassignedField(detail, field.id)?.id;

  async function saveSource(source: FieldSource) {
    storeForm(await assignFormField(detail.form.id, { fieldId: field.id, ...source }));
    onSelect(assignment ? undefined : nextFieldId);
  }

  const saving = useMutation({ mutationFn: saveSource });
  const footer = (
    <>
      {saving.error && <Banner tone="negative" title={getErrorMessage(saving.error, FORM_ERROR_MESSAGES)} />}
      <Button
        variant="secondary"
        label={assignment ? 'Clear this blank' : 'Leave blank'}
        isLoading={saving.isPending}
        onPress={() => (assignment ? saving.mutate({}) : onSelect(nextFieldId))}
      />
    </>
  );
  return (
    <Sheet
      title={`${describeField(detail, field)} of ${detail.layout.formFields.length}`}
      footer={footer}
      contentKey={field.id}
      hasUnsavedChanges={isQuestionEdited}
      onClose={() => onSelect(undefined)}
    >
      <FieldExcerpt detail={detail} field={field} />
      {assignment && <Banner tone="positive" title={describeAssignment(detail, assignment)} />}
      <SourcePicker
        detail={detail}
        field={field}
        onChoose={(source) => !saving.isPending && saving.mutate(source)}
        onSaveQuestion={saveSource}
        onQuestionEditedChange={setIsQuestionEdited}
      />
    </Sheet>
  );
}

function getSourceType(field: FormField, assignment: FieldAssignment | undefined): SourceType {
  if (assignment?.question) return 'question';
  if (assignment?.continuedFieldId) return 'continuation';
  return assignment?.signer || field.type === 'signature' ? 'signer' : 'value';
}

interface SourcePickerProps extends Pick<AssignmentSheetProps, 'detail' | 'field'> {
  onChoose: (source: FieldSource) => void;
  onSaveQuestion: (source: FieldSource) => Promise<void>;
  onQuestionEditedChange: (isEdited: boolean) => void;
}

function SourcePicker({
  detail,
  field,
  onChoose,
  onSaveQuestion,
  onQuestionEditedChange,
}: SourcePickerProps) {
  const { formFields } = detail.layout;
  const assignment = findAssignment(detail, field.id);
  const previousFieldId = formFields[formFields.indexOf(field) - 1]?.id ?? '';
  const [sourceType, setSourceType] = useState(getSourceType(field, assignment));
  const isCheckbox = field.type === 'checkbox';
  return (
    <>
      <FilterChips<SourceType>
        options={isCheckbox ? CHECKBOX_SOURCE_TYPES : TEXT_SOURCE_TYPES}
        value={sourceType}
        onChange={setSourceType}
      />
      {sourceType === 'value' && (
        <SourceChoiceList
          choices={listValueChoices(detail, field)}
          searchLabel="Search values"
          emptyText="Nothing matches. Ask the agent for it instead."
          onChoose={onChoose}
        />
      )}
      {sourceType === 'question' && (
        <QuestionSourceForm
          isCheckbox={isCheckbox}
          question={assignment?.question ?? null}
          previousQuestion={findAssignment(detail, previousFieldId)?.question ?? null}
          onSave={(question) => onSaveQuestion({ question })}
          onEditedChange={onQuestionEditedChange}
        />
      )}
      {sourceType === 'signer' && <SourceChoiceList choices={listSignerChoices()} onChoose={onChoose} />}
      {sourceType === 'continuation' && (
        <SourceChoiceList
          choices={listContinuationChoices(detail, field)}
          emptyText="Fill the first line first. Long text then flows on into this one."
          onChoose={onChoose}
        />
      )}
    </>
  );
}
