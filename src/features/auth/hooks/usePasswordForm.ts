import { z } from 'zod';

import { startPasswordSignIn } from '@/api/generated/api';
import type { LoginInput, MfaChallenge } from '@/api/generated/api.schemas';
import { useZodForm } from '@/components/form';

import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';

const schema = z.object({ password: z.string().min(1, 'Enter your password.') });

/** A sign-in whose password was accepted, and that awaits its code. */
export interface PendingSignIn {
  credentials: LoginInput;
  challenge: MfaChallenge;
}

export function usePasswordForm(email: string, onAccepted: (pendingSignIn: PendingSignIn) => void) {
  return useZodForm({
    schema,
    defaultValues: { password: '' },
    errorMessages: SIGN_IN_ERROR_MESSAGES,
    async onSubmit({ password }) {
      const credentials = { email, password };
      onAccepted({ credentials, challenge: await startPasswordSignIn(credentials) });
    },
  });
}
