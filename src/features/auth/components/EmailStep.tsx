import { z } from 'zod';

import { getErrorCode } from '@/api/errors';
import { lookUpBrokerage } from '@/api/generated/api';
import type { Lookup } from '@/api/generated/api.schemas';
import { saveLogin } from '@/api/login';
import { EmailField, FormError, SubmitButton, useZodForm } from '@/components/form';
import { Column, Screen, Text, Wordmark } from '@/components/ui';
import { emailSchema } from '@/lib/validation';

import { PasskeyButton } from './SignInButtons';
import { Streetscape } from './Streetscape';

const schema = z.object({ email: emailSchema });

interface EmailStepProps {
  defaultEmail: string;
  /** `lookup` is `null` when no subscribed brokerage has the email's domain. */
  onLookup: (email: string, lookup: Lookup | null) => void;
}

export function EmailStep({ defaultEmail, onLookup }: EmailStepProps) {
  const form = useZodForm({
    schema,
    defaultValues: { email: defaultEmail },
    async onSubmit({ email }) {
      try {
        onLookup(email, await lookUpBrokerage({ email }));
      } catch (error) {
        if (getErrorCode(error) !== 'brokerage_not_found') throw error;
        onLookup(email, null);
      }
    },
  });

  return (
    <Screen
      offlineMessage="Signing in needs a connection."
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <Wordmark />
      <Column fill gap="xl" justify="center">
        <Streetscape />
        <Column gap="sm">
          <Text variant="title">From offer to closing, on your phone</Text>
          <Text color="foregroundMuted">Sign in with the email your brokerage gave you.</Text>
        </Column>
        <EmailField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="you@brokerage.com"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={form.submit}
        />
        <FormError form={form} />
        <PasskeyButton onSignedIn={saveLogin} />
      </Column>
    </Screen>
  );
}
