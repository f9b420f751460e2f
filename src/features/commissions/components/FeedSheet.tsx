import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { connectAccountingFeed } from '@/api/generated/api';
import { FormSheet, PasswordField, TextField, useZodForm } from '@/components/form';
import { showSuccess } from '@/components/ui';
import { requireText } from '@/lib/validation';

const feedSchema = z.object({
  feedUrl: requireText('Enter the feed’s address.'),
  token: requireText('Paste the token from your accounting system.'),
});

export function FeedSheet({ feedUrl, onClose }: { feedUrl: string | null; onClose: () => void }) {
  const queryClient = useQueryClient();
  const form = useZodForm({
    schema: feedSchema,
    defaultValues: { feedUrl: feedUrl ?? '', token: '' },
    async onSubmit(input) {
      await connectAccountingFeed(input);
      showSuccess('Feed saved');
      void queryClient.invalidateQueries();
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Accounting feed" submitLabel="Save and sync" onClose={onClose}>
      <TextField
        control={form.control}
        name="feedUrl"
        label="Feed address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="token"
        label="Token"
        hint="Stored encrypted, and never shown again."
        autoComplete="off"
      />
    </FormSheet>
  );
}
