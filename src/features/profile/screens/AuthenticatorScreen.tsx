import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { removeAuthenticator, startAuthenticatorSetup } from '@/api/generated/api';
import {
  Button,
  confirmAction,
  EmptyState,
  QueryBoundary,
  Screen,
  showError,
  showSuccess,
  StackHeader,
} from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';

import { AuthenticatorSetupForm } from '../components/AuthenticatorSetupForm';
import { NewRecoveryCodes } from '../components/NewRecoveryCodes';
import { useSecurityFactorsQuery, useSecurityRefetch } from '../hooks/securityQueries';

export function AuthenticatorScreen() {
  const factorsQuery = useSecurityFactorsQuery();
  const freshSignIn = useFreshSignIn();
  const refetchSecurity = useSecurityRefetch();
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  const setup = useMutation({
    mutationFn: () => freshSignIn.run(startAuthenticatorSetup),
    onError: (error) => showError(error),
  });
  const removal = useMutation({
    mutationFn: () => freshSignIn.run(removeAuthenticator).then(refetchSecurity),
    onSuccess: () => showSuccess('Authenticator removed'),
    onError: (error) => showError(error),
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: 'Remove your authenticator?',
      message: 'Your sign-in codes will come by email again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  if (recoveryCodes) return <NewRecoveryCodes codes={recoveryCodes} />;
  if (setup.data) return <AuthenticatorSetupForm setup={setup.data} onConfirmed={setRecoveryCodes} />;
  const action = factorsQuery.data?.hasAuthenticator ? (
    <Button
      variant="destructive"
      label="Remove authenticator"
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  ) : (
    <Button label="Set up" isLoading={setup.isPending} onPress={() => setup.mutate()} />
  );
  return (
    <Screen
      header={<StackHeader title="Authenticator app" />}
      offlineMessage="Changing this needs a connection."
      footer={factorsQuery.data && action}
    >
      <QueryBoundary query={factorsQuery}>
        {({ hasAuthenticator }) => (
          <EmptyState
            icon={Smartphone}
            iconColor={hasAuthenticator ? 'positive' : 'accent'}
            title={hasAuthenticator ? 'Your authenticator is on' : 'Get codes without email'}
            message={
              hasAuthenticator
                ? 'After your password, Dormer asks for its six-digit code. To move to a new app, remove this one and set it up again.'
                : 'An app like Google Authenticator, 1Password or Apple Passwords makes your sign-in codes, so a stolen inbox can’t get into Dormer.'
            }
          />
        )}
      </QueryBoundary>
      {freshSignIn.sheet}
    </Screen>
  );
}
