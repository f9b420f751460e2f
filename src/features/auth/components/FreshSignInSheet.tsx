import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { reauthenticate } from '@/api/generated/api';
import type { TokenPair } from '@/api/generated/api.schemas';
import { FormError, SubmitButton } from '@/components/form';
import { Column, Sheet, Text } from '@/components/ui';

import { CodeEntry } from './CodeEntry';
import { CurrentPasswordField } from './PasswordFields';
import { PasskeyButton, SsoButton } from './SignInButtons';
import { type PendingSignIn, usePasswordForm } from '../hooks/usePasswordForm';

export function FreshSignInSheet({ onClose }: { onClose: (isConfirmed: boolean) => void }) {
  const { email, brokerage } = useCurrentUser();
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);
  const form = usePasswordForm(email, setPendingSignIn);

  async function confirmSignIn({ refreshToken }: TokenPair) {
    await reauthenticate({ refreshToken });
    onClose(true);
  }

  return (
    <Sheet title="Confirm it’s you" onClose={() => onClose(false)}>
      {pendingSignIn ? (
        <CodeEntry pendingSignIn={pendingSignIn} onSignedIn={confirmSignIn} />
      ) : (
        <Column>
          <Text color="foregroundMuted">This changes who can get into Dormer, so sign in again first.</Text>
          {brokerage.ssoEnforced ? (
            <SsoButton email={email} forceLogin onSignedIn={confirmSignIn} />
          ) : (
            <>
              <CurrentPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
              <FormError form={form} />
              <SubmitButton form={form} label="Continue" />
            </>
          )}
          <PasskeyButton onSignedIn={confirmSignIn} />
        </Column>
      )}
    </Sheet>
  );
}
