import { useMutation } from '@tanstack/react-query';

import { requestPasswordReset } from '@/api/generated/api';
import { FormError, SubmitButton } from '@/components/form';
import { Button, Column, showError } from '@/components/ui';

import { CurrentPasswordField } from './PasswordFields';
import { StepScreen } from './StepScreen';
import { type PendingSignIn, usePasswordForm } from '../hooks/usePasswordForm';

interface PasswordStepProps {
  email: string;
  brokerageName: string;
  onBack: () => void;
  onAccepted: (pendingSignIn: PendingSignIn) => void;
  onResetRequested: () => void;
}

export function PasswordStep({
  email,
  brokerageName,
  onBack,
  onAccepted,
  onResetRequested,
}: PasswordStepProps) {
  const form = usePasswordForm(email, onAccepted);
  const reset = useMutation({
    mutationFn: () => requestPasswordReset({ email }),
    onSuccess: onResetRequested,
    onError: (error) => showError(error),
  });

  return (
    <StepScreen
      title={`Sign in to ${brokerageName}`}
      description={email}
      onBack={onBack}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <Column>
        <CurrentPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
        <FormError form={form} />
        <Button
          variant="link"
          label="Forgot it, or never set one?"
          isLoading={reset.isPending}
          onPress={() => reset.mutate()}
        />
      </Column>
    </StepScreen>
  );
}
