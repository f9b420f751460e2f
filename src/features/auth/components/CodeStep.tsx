import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { completePasswordSignIn, startPasswordSignIn } from '@/api/generated/api';
import type { LoginInput, MfaChallenge } from '@/api/generated/api.schemas';
import { saveLogin } from '@/api/login';
import { FieldError } from '@/components/form';
import { Button, Column, Screen, showError, showSuccess, StackHeader, Text } from '@/components/ui';
import { getDevice } from '@/device';

import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';
import { CodeInput } from './CodeInput';

interface CodeStepProps {
  credentials: LoginInput;
  initialChallenge: MfaChallenge;
  onBack: () => void;
}

export function CodeStep({ credentials, initialChallenge, onBack }: CodeStepProps) {
  const [{ challengeId }, setChallenge] = useState(initialChallenge);
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const verification = useMutation({
    mutationFn: (code: string) =>
      completePasswordSignIn({ challengeId, code, deviceName: getDevice().deviceName }),
    onSuccess: saveLogin,
    onError: () => setFailedAttemptCount((count) => count + 1),
  });
  const resend = useMutation({
    mutationFn: () => startPasswordSignIn(credentials),
    onSuccess(challenge) {
      setChallenge(challenge);
      verification.reset();
      showSuccess('New code sent');
    },
    onError: (error) => showError(error, SIGN_IN_ERROR_MESSAGES),
  });

  return (
    <Screen header={<StackHeader onBack={onBack} />} offlineMessage="Signing in needs a connection.">
      <Column gap="xl">
        <Column gap="xs">
          <Text variant="title">Check your email</Text>
          <Text color="foregroundMuted">Enter the six-digit code we sent to {credentials.email}.</Text>
        </Column>
        <Column gap="sm">
          <CodeInput key={`${challengeId}:${failedAttemptCount}`} onComplete={verification.mutate} />
          {verification.error && (
            <FieldError message={getErrorMessage(verification.error, SIGN_IN_ERROR_MESSAGES)} />
          )}
        </Column>
        {verification.isPending ? (
          <ActivityIndicator aria-label="Checking the code" />
        ) : (
          <Button
            variant="link"
            label="Send a new code"
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
      </Column>
    </Screen>
  );
}
