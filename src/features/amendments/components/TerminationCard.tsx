import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { updateEarnestOutcome } from '@/api/generated/api';
import type { TerminationDetail } from '@/api/generated/api.schemas';
import { FormSheet, useZodForm } from '@/components/form';
import { Button, ListGroup, ListRow } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { EarnestOutcomeFields, earnestOutcomeSchema } from './EarnestOutcomeFields';

export function TerminationCard({ termination }: { termination: TerminationDetail }) {
  const [isEditing, setIsEditing] = useState(false);
  const { terminatedOn, buyerNames, priceCents, reasonLabel, note, earnestSummary, documentId } = termination;
  return (
    <>
      <ListGroup>
        <ListRow
          title={`Terminated ${formatDate(terminatedOn, 'medium')}`}
          subtitle={joinFacts(buyerNames, formatCents(priceCents))}
        />
        <ListRow title={`Reason: ${reasonLabel.toLowerCase()}`} subtitle={note} />
        <ListRow
          title="Earnest money"
          subtitle={earnestSummary}
          subtitleColor={termination.earnestDisposition === 'disputed' ? 'warning' : undefined}
          action={
            <Button
              variant="link"
              label="Update"
              accessibilityLabel="Update earnest money"
              onPress={() => setIsEditing(true)}
            />
          }
        />
        {documentId && (
          <ListRow title="Termination document" onPress={() => router.push(`/documents/${documentId}`)} />
        )}
      </ListGroup>
      {isEditing && <EarnestOutcomeSheet termination={termination} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function EarnestOutcomeSheet({
  termination,
  onClose,
}: {
  termination: TerminationDetail;
  onClose: () => void;
}) {
  const saveChange = useSaveChange(onClose);
  const { id, earnestDisposition, earnestCents, sellerShareCents } = termination;
  const form = useZodForm({
    schema: earnestOutcomeSchema,
    defaultValues: { earnestDisposition, earnestCents, sellerShareCents },
    onSubmit: (outcome) => saveChange(updateEarnestOutcome(id, outcome), 'Earnest money updated'),
  });
  return (
    <FormSheet form={form} title="Update earnest money" onClose={onClose}>
      <FormProvider {...form}>
        <EarnestOutcomeFields />
      </FormProvider>
    </FormSheet>
  );
}
