import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { getErrorMessage } from '@/api/errors';
import type { TokenPair } from '@/api/generated/api.schemas';
import { Banner, Button, type ButtonProps } from '@/components/ui';
import { getDevice } from '@/device';

import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';
import { signInWithPasskey } from '../passkeys';
import { signInWithSso } from '../sso';

export interface SignInProps {
  onSignedIn: (tokens: TokenPair) => Promise<unknown>;
}

type SignInButtonProps = SignInProps &
  Omit<ButtonProps, 'onPress'> & { signIn: () => Promise<TokenPair | null> };

function SignInButton({ signIn, onSignedIn, ...buttonProps }: SignInButtonProps) {
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const tokens = await signIn();
      if (tokens) await onSignedIn(tokens);
    },
  });
  return (
    <>
      {error && <Banner tone="negative" title={getErrorMessage(error, SIGN_IN_ERROR_MESSAGES)} />}
      <Button {...buttonProps} isLoading={isPending} onPress={() => mutate()} />
    </>
  );
}

/** Renders nothing on a phone without passkeys. */
export function PasskeyButton({ onSignedIn }: SignInProps) {
  if (!getDevice().passkeys.isSupported()) return null;
  return (
    <SignInButton
      variant="link"
      icon={ScanFace}
      label="Use a passkey"
      signIn={signInWithPasskey}
      onSignedIn={onSignedIn}
    />
  );
}

export function SsoButton({
  email,
  forceLogin,
  onSignedIn,
}: SignInProps & { email: string; forceLogin?: boolean }) {
  return (
    <SignInButton
      icon={Building}
      label="Use my work account"
      signIn={() => signInWithSso(email, { forceLogin })}
      onSignedIn={onSignedIn}
    />
  );
}
