import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { referClient } from '@/api/generated/api';
import type { RosterProfile } from '@/api/generated/api.schemas';
import { EmailField, FormSheet, PhoneField, TextField, useZodForm } from '@/components/form';
import { showSuccess, Text } from '@/components/ui';
import { optionalEmailSchema, optionalPhoneSchema, optionalTextSchema, requireText } from '@/lib/validation';

import { rosterKeys } from '../hooks/rosterQueries';

const referralSchema = z.object({
  clientName: requireText('Enter the client’s name.'),
  clientPhone: optionalPhoneSchema,
  clientEmail: optionalEmailSchema,
  note: optionalTextSchema,
});

export function ReferralSheet({ recipient, onClose }: { recipient: RosterProfile; onClose: () => void }) {
  const queryClient = useQueryClient();
  const form = useZodForm({
    schema: referralSchema,
    defaultValues: { clientName: '', clientPhone: '', clientEmail: '', note: '' },
    async onSubmit(referral) {
      await referClient(recipient.id, referral);
      showSuccess(`Sent to ${recipient.name}`);
      void queryClient.invalidateQueries({ queryKey: rosterKeys.referrals });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Refer a client" submitLabel="Send referral" onClose={onClose}>
      <Text color="foregroundMuted">{recipient.name} gets these details. The client isn’t contacted.</Text>
      <TextField control={form.control} name="clientName" label="Client’s name" autoCapitalize="words" />
      <PhoneField control={form.control} name="clientPhone" label="Phone" />
      <EmailField control={form.control} name="clientEmail" label="Email" />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What they’re looking for, and when"
        multiline
      />
    </FormSheet>
  );
}
