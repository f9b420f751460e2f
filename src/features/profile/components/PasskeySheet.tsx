import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { removePasskey, renamePasskey } from '@/api/generated/api';
import type { Passkey } from '@/api/generated/api.schemas';
import { FieldError, FormSheet, TextField, useZodForm } from '@/components/form';
import { Button, confirmAction, showSuccess } from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';
import { requireText } from '@/lib/validation';

import { useSecurityRefetch } from '../hooks/securityQueries';

const schema = z.object({ name: requireText('Enter a name.') });

export function PasskeySheet({ passkey, onClose }: { passkey: Passkey; onClose: () => void }) {
  const freshSignIn = useFreshSignIn();
  const refetchSecurity = useSecurityRefetch();

  async function finishChange(message: string) {
    await refetchSecurity();
    onClose();
    showSuccess(message);
  }

  const form = useZodForm({
    schema,
    defaultValues: { name: passkey.name },
    onSubmit: (values) => renamePasskey(passkey.id, values).then(() => finishChange('Passkey renamed')),
  });
  const removal = useMutation({
    mutationFn: () => freshSignIn.run(() => removePasskey(passkey.id)),
    onSuccess: () => finishChange('Passkey removed'),
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: `Remove “${passkey.name}”?`,
      message: 'It will no longer sign you in to Dormer.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <FormSheet form={form} title="Passkey" onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Only for telling your passkeys apart."
      />
      <Button
        variant="destructive"
        compact
        label="Remove passkey"
        isLoading={removal.isPending}
        onPress={confirmRemoval}
      />
      {removal.error && <FieldError message={getErrorMessage(removal.error)} />}
      {freshSignIn.sheet}
    </FormSheet>
  );
}
