import { z } from 'zod';

import { changePassword } from '@/api/generated/api';
import { FormScreen, useZodForm } from '@/components/form';
import { navigateBack, showSuccess, Text } from '@/components/ui';
import { NewPasswordField, newPasswordSchema, useFreshSignIn } from '@/features/auth';

const schema = z.object({ password: newPasswordSchema });

export function ChangePasswordScreen() {
  const freshSignIn = useFreshSignIn();
  const form = useZodForm({
    schema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await freshSignIn.run(() => changePassword(values));
      showSuccess('Password changed');
      navigateBack();
    },
  });

  return (
    <FormScreen form={form} title="Password" submitLabel="Change password">
      <Text color="foregroundMuted">
        You’ll stay signed in on this phone, and be signed out everywhere else.
      </Text>
      <NewPasswordField
        control={form.control}
        name="password"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {freshSignIn.sheet}
    </FormScreen>
  );
}
