import { z } from 'zod';

import { updateDncSubscription } from '@/api/generated/api';
import { FormSheet, TextField, useZodForm } from '@/components/form';
import { showSuccess } from '@/components/ui';

import { useRefetchDnc } from '../hooks/dncQueries';

const subscriptionSchema = z.object({ accountNumber: z.string().trim() });

interface SubscriptionSheetProps {
  accountNumber: string | null;
  onClose: () => void;
}

export function SubscriptionSheet({ accountNumber, onClose }: SubscriptionSheetProps) {
  const refetchDnc = useRefetchDnc();
  const form = useZodForm({
    schema: subscriptionSchema,
    defaultValues: { accountNumber: accountNumber ?? '' },
    async onSubmit(values) {
      await updateDncSubscription(values);
      await refetchDnc();
      onClose();
      showSuccess('Subscription number saved');
    },
  });

  return (
    <FormSheet form={form} title="Registry subscription" onClose={onClose}>
      <TextField
        control={form.control}
        name="accountNumber"
        label="Subscription Account Number"
        hint="The registry gives each firm its own, and calls it your SAN."
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
