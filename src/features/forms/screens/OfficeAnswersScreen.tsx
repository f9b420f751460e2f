import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { updateOfficeFormAnswers } from '@/api/generated/api';
import type { LibraryForm } from '@/api/generated/api.schemas';
import { useOfficesQuery } from '@/api/offices';
import { FormError, SubmitButton, useDiscardGuard, useZodForm } from '@/components/form';
import {
  confirmDiscard,
  FilterChips,
  ListGroup,
  QueryBoundary,
  Screen,
  showSuccess,
  StackHeader,
  Text,
} from '@/components/ui';

import { AnswerRow } from '../components/AnswerRow';
import { FormBoundary } from '../components/FormBoundary';
import { formKeys, useOfficeAnswersQuery } from '../hooks/formQueries';

const TITLE = 'Default answers';

// Holds only the answers that were changed.
const changesSchema = z.object({ answers: z.record(z.string(), z.string()) });

export function OfficeAnswersScreen() {
  return <FormBoundary title={TITLE}>{(detail) => <OfficeAnswers libraryForm={detail.form} />}</FormBoundary>;
}

function OfficeAnswers({ libraryForm }: { libraryForm: LibraryForm }) {
  const queryClient = useQueryClient();
  const ownOffice = useCurrentUser().office;
  const offices = useOfficesQuery().data ?? [ownOffice];
  const [officeId, setOfficeId] = useState(ownOffice.id);
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const query = useOfficeAnswersQuery(libraryForm.id, officeId);
  const form = useZodForm({
    schema: changesSchema,
    defaultValues: { answers: {} },
    async onSubmit(changes) {
      await updateOfficeFormAnswers(libraryForm.id, officeId, changes);
      await queryClient.invalidateQueries({ queryKey: formKeys.officeAnswers(libraryForm.id, officeId) });
      showSuccess('Default answers saved');
      discardChanges();
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const changedAnswers = useWatch({ control, name: 'answers' });
  const { isDirty, errors } = useFormState({ control });

  function discardChanges() {
    form.reset();
    setEditedKey(null);
  }

  async function selectOffice(selectedOfficeId: string) {
    if (isDirty && !(await confirmDiscard())) return;
    discardChanges();
    setOfficeId(selectedOfficeId);
  }

  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={libraryForm.title} />}
      offlineMessage="Saving needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Save" disabled={!isDirty} />
        </>
      }
    >
      {offices.length > 1 && (
        <FilterChips
          options={offices.map(({ id, name }) => ({ value: id, label: name }))}
          value={officeId}
          onChange={(selectedOfficeId) => void selectOffice(selectedOfficeId)}
        />
      )}
      <Text color="foregroundMuted">
        Agents start from these answers and can change them each time. Facts about one buyer or home are
        always asked.
      </Text>
      <QueryBoundary query={query}>
        {({ questions }) => (
          <ListGroup>
            {questions.map((question) => (
              <AnswerRow
                key={question.key}
                question={question}
                answer={changedAnswers[question.key] ?? question.answer}
                emptyText={question.isRequired ? 'Asked each time' : 'Left blank'}
                canBeEmpty
                errorMessage={errors.answers?.[question.key]?.message ?? null}
                isEditing={question.key === editedKey}
                onEditingChange={(isEditing) => setEditedKey(isEditing ? question.key : null)}
                onChange={(answer) => form.setValue(`answers.${question.key}`, answer, { shouldDirty: true })}
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Screen>
  );
}
