import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { completePasswordSignIn, startPasswordSignIn } from '@/api/generated/api';
import { FieldError } from '@/components/form';
import { Button, Column, showSuccess, Text } from '@/components/ui';
import { getDevice } from '@/device';

import { CodeInput } from './CodeInput';
import { RecoveryCodeForm } from './RecoveryCodeForm';
import type { SignInProps } from './SignInButtons';
import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';
import type { PendingSignIn } from '../hooks/usePasswordForm';

/** The second factor of a password sign-in: an emailed, authenticator or recovery code. */
export function CodeEntry({ pendingSignIn, onSignedIn }: SignInProps & { pendingSignIn: PendingSignIn }) {
  const [{ challengeId, method, hasRecoveryCodes }, setChallenge] = useState(pendingSignIn.challenge);
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);

  async function submitCode(code: string) {
    await onSignedIn(await completePasswordSignIn({ challengeId, code, deviceName: getDevice().deviceName }));
  }

  const verification = useMutation({
    mutationFn: submitCode,
    onError: () => setFailedAttemptCount((count) => count + 1),
  });
  const restart = useMutation({
    mutationFn: () => startPasswordSignIn(pendingSignIn.credentials),
    onSuccess(challenge) {
      setChallenge(challenge);
      verification.reset();
      if (challenge.method === 'email') showSuccess('New code sent');
    },
  });
  const error = restart.error ?? verification.error;

  if (usesRecoveryCode) {
    return (
      <Column gap="sm">
        <RecoveryCodeForm onSubmit={submitCode} />
        <Button variant="link" label="Use a six-digit code" onPress={() => setUsesRecoveryCode(false)} />
      </Column>
    );
  }
  return (
    <Column>
      <Text color="foregroundMuted">
        {method === 'authenticator'
          ? 'Open your authenticator app, and enter the six digits it shows for Dormer.'
          : `Check your email. We sent six digits to ${pendingSignIn.credentials.email}.`}
      </Text>
      <CodeInput key={`${challengeId}:${failedAttemptCount}`} onComplete={verification.mutate} />
      {error && <FieldError message={getErrorMessage(error, SIGN_IN_ERROR_MESSAGES)} />}
      {verification.isPending ? (
        <ActivityIndicator aria-label="Checking the code" />
      ) : (
        <Column gap="none">
          {(method === 'email' || getErrorCode(verification.error) === 'code_expired') && (
            <Button
              variant="link"
              label={method === 'email' ? 'Send a new code' : 'Start again'}
              isLoading={restart.isPending}
              onPress={() => restart.mutate()}
            />
          )}
          {hasRecoveryCodes && (
            <Button variant="link" label="Use a recovery code" onPress={() => setUsesRecoveryCode(true)} />
          )}
        </Column>
      )}
    </Column>
  );
}
