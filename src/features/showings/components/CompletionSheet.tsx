import { z } from 'zod';

import { completeShowing } from '@/api/generated/api';
import type { Showing, ShowingCompletionInput } from '@/api/generated/api.schemas';
import { ChoiceField, FormSheet, TextField, useZodForm } from '@/components/form';
import { showSuccess } from '@/components/ui';
import { requireText } from '@/lib/validation';

import { SHOWING_ERROR_MESSAGES, useShowingMutation } from '../hooks/showingMutations';
import { INTEREST_OPTIONS } from '../showingText';

const completionSchema = z.object({
  clientInterest: z.enum(['high', 'medium', 'low']).nullable(),
  feedback: requireText('Say how the showing went.'),
});

export function CompletionSheet({ showing, onClose }: { showing: Showing; onClose: () => void }) {
  const mutation = useShowingMutation((input: ShowingCompletionInput) => completeShowing(showing.id, input));
  const form = useZodForm({
    schema: completionSchema,
    defaultValues: { clientInterest: null, feedback: '' },
    errorMessages: SHOWING_ERROR_MESSAGES,
    onSubmit: async (input) => {
      await mutation.mutateAsync(input);
      showSuccess(`Feedback sent to ${showing.requester.name}`);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="How did it go?" submitLabel="Send feedback" onClose={onClose}>
      <ChoiceField
        control={form.control}
        name="clientInterest"
        label="The client was"
        options={INTEREST_OPTIONS}
      />
      <TextField
        multiline
        control={form.control}
        name="feedback"
        label="Feedback"
        hint="For a listing, this can go in the seller’s activity report."
      />
    </FormSheet>
  );
}
