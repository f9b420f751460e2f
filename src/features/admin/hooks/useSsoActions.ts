import { useMutation } from '@tanstack/react-query';

import { removeSsoConnection, setSsoEnforcement, startSsoTest } from '@/api/generated/api';
import { confirmAction, showError, showSuccess } from '@/components/ui';
import type { Confirmation } from '@/device';
import { SIGN_IN_ERROR_MESSAGES, useFreshSignIn, visitIdentityProvider } from '@/features/auth';

import { useRefetchAll } from './adminQueries';
import { SSO_SETTINGS_ERROR_MESSAGES } from '../ssoText';

const TEST_FAILURE_MESSAGE = 'The test didn’t pass. The reason is on this screen.';
const TEST_ERROR_MESSAGES = Object.fromEntries(
  Object.keys(SIGN_IN_ERROR_MESSAGES).map((code) => [code, TEST_FAILURE_MESSAGE]),
);

interface SsoChange {
  confirmation: Confirmation;
  send: () => Promise<unknown>;
  successMessage: string;
}

const CHANGES = {
  turnOn: {
    confirmation: {
      title: 'Turn on single sign-on?',
      message:
        'Everyone else is signed out now, and signs back in with their work account. Dormer passwords stop working.',
      confirmLabel: 'Turn on',
    },
    send: () => setSsoEnforcement({ isEnforced: true }),
    successMessage: 'Single sign-on is on',
  },
  turnOff: {
    confirmation: {
      title: 'Turn off single sign-on?',
      message:
        'Old passwords work again, even for people your provider has removed. Anyone who never had one needs a sign-in reset.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    },
    send: () => setSsoEnforcement({ isEnforced: false }),
    successMessage: 'Single sign-on is off',
  },
  remove: {
    confirmation: { title: 'Remove this provider?', confirmLabel: 'Remove', isDestructive: true },
    send: () => removeSsoConnection(),
    successMessage: 'Provider removed',
  },
} satisfies Record<string, SsoChange>;

export function useSsoActions() {
  const freshSignIn = useFreshSignIn();
  const refetchAll = useRefetchAll();
  const test = useMutation({
    mutationFn: () => visitIdentityProvider((flowInput) => startSsoTest({ ...flowInput, forceLogin: true })),
    onSuccess: (result) => result && showSuccess('The test passed'),
    onError: (error) => showError(error, TEST_ERROR_MESSAGES),
    onSettled: refetchAll,
  });
  const change = useMutation({
    mutationFn: ({ send }: SsoChange) => freshSignIn.run(send).then(refetchAll),
    onSuccess: (_, { successMessage }) => showSuccess(successMessage),
    onError: (error) => showError(error, SSO_SETTINGS_ERROR_MESSAGES),
  });

  async function confirmChange(name: keyof typeof CHANGES) {
    if (await confirmAction(CHANGES[name].confirmation)) change.mutate(CHANGES[name]);
  }

  return {
    runTest: () => test.mutate(),
    confirmChange,
    isWorking: test.isPending || change.isPending,
    freshSignInSheet: freshSignIn.sheet,
  };
}
