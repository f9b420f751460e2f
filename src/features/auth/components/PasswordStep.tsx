import { z } from 'zod';

import { startPasswordSignIn } from '@/api/generated/api';
import type { LoginInput, MfaChallenge } from '@/api/generated/api.schemas';
import { FormError, PasswordField, SubmitButton, useZodForm } from '@/components/form';
import { Column, Screen, StackHeader, Text } from '@/components/ui';

import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';

const schema = z.object({ password: z.string().min(1, 'Enter your password.') });

interface PasswordStepProps {
  email: string;
  brokerageName: string;
  onBack: () => void;
  onChallenge: (credentials: LoginInput, challenge: MfaChallenge) => void;
}

export function PasswordStep({ email, brokerageName, onBack, onChallenge }: PasswordStepProps) {
  const form = useZodForm({
    schema,
    defaultValues: { password: '' },
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    async onSubmit({ password }) {
      onChallenge({ email, password }, await startPasswordSignIn({ email, password }));
    },
  });

  return (
    <Screen
      header={<StackHeader onBack={onBack} />}
      offlineMessage="Signing in needs a connection."
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <Column gap="xl">
        <Column gap="xs">
          <Text variant="title">Sign in to {brokerageName}</Text>
          <Text color="foregroundMuted">{email}</Text>
        </Column>
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoFocus
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
      </Column>
    </Screen>
  );
}
