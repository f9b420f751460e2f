import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { setPasswordFromLink } from '@/api/generated/api';
import type { AccountLinkDetails, SecurityFactors } from '@/api/generated/api.schemas';
import { saveLogin } from '@/api/login';
import { ChoiceField, FormError, SubmitButton, TextField, useZodForm } from '@/components/form';
import { type Option, showSuccess } from '@/components/ui';
import { getDevice } from '@/device';

import { NewPasswordField, newPasswordSchema } from './PasswordFields';
import { StepScreen } from './StepScreen';
import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';
import { requestPasskeyAssertion } from '../passkeys';

const factorSchema = z.enum(['passkey', 'authenticator', 'recoveryCode']);
const schema = z
  .object({ password: newPasswordSchema, factor: factorSchema.nullable(), code: z.string().trim() })
  .refine(({ factor, code }) => factor === null || factor === 'passkey' || code !== '', {
    path: ['code'],
    message: 'Enter the code.',
  });

type FactorOption = Option<z.infer<typeof factorSchema>>;

/** The factors with which this member can confirm a password reset on this phone. */
export function listResetFactors(factors: SecurityFactors): FactorOption[] {
  const options: (FactorOption | false)[] = [
    factors.passkeyCount > 0 &&
      getDevice().passkeys.isSupported() && {
        value: 'passkey',
        label: 'Passkey',
        description: 'Your phone asks for it when you save.',
      },
    factors.hasAuthenticator && { value: 'authenticator', label: 'Authenticator' },
    factors.recoveryCodeCount > 0 && { value: 'recoveryCode', label: 'Recovery code' },
  ];
  return options.filter((option) => option !== false);
}

interface LinkPasswordFormProps {
  token: string;
  link: AccountLinkDetails;
  onBack: () => void;
}

export function LinkPasswordForm({ token, link, onBack }: LinkPasswordFormProps) {
  const isInvitation = link.purpose === 'invitation';
  const factorOptions = isInvitation ? [] : listResetFactors(link.factors);
  const form = useZodForm({
    schema,
    defaultValues: { password: '', factor: factorOptions[0]?.value ?? null, code: '' },
    errorMessages: { ...SIGN_IN_ERROR_MESSAGES, link_expired: 'This link has expired. Ask for a new one.' },
    async onSubmit({ password, factor, code }) {
      const assertion = factor === 'passkey' ? await requestPasskeyAssertion() : undefined;
      if (assertion === null) return;
      const { deviceName } = getDevice();
      await saveLogin(await setPasswordFromLink({ token, password, code, assertion, deviceName }));
      showSuccess(isInvitation ? `Welcome to ${link.brokerageName}` : 'Password changed');
    },
  });
  const factor = useWatch({ control: form.control, name: 'factor' });

  return (
    <StepScreen
      title={isInvitation ? `Join ${link.brokerageName}` : 'Reset your password'}
      description={isInvitation ? `Welcome, ${link.name}. You’ll sign in as ${link.email}.` : link.email}
      onBack={onBack}
      footer={<SubmitButton form={form} label="Save and sign in" />}
    >
      <NewPasswordField control={form.control} name="password" autoFocus />
      {!isInvitation && (
        <ChoiceField
          control={form.control}
          name="factor"
          label="Confirm it’s you with"
          options={factorOptions}
        />
      )}
      {(factor === 'authenticator' || factor === 'recoveryCode') && (
        <TextField
          control={form.control}
          name="code"
          label={factor === 'authenticator' ? 'Six-digit code' : 'Recovery code'}
          inputMode={factor === 'authenticator' ? 'numeric' : 'text'}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormError form={form} />
    </StepScreen>
  );
}
