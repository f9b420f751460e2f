import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { z } from 'zod';

import { confirmAuthenticator } from '@/api/generated/api';
import type { AuthenticatorSetup } from '@/api/generated/api.schemas';
import { FormScreen, TextField, useZodForm } from '@/components/form';
import { Button, CopyRow, ListGroup, Section, showFailure, showSuccess, Text } from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';
import { radii } from '@/theme';

import { useSecurityRefetch } from '../hooks/securityQueries';

const QR_CODE_SIZE = 196;
const schema = z.object({ code: z.string().regex(/^\d{6}$/, 'Enter the six digits your app shows.') });

interface AuthenticatorSetupFormProps {
  setup: AuthenticatorSetup;
  onConfirmed: (recoveryCodes: string[]) => void;
}

export function AuthenticatorSetupForm({ setup, onConfirmed }: AuthenticatorSetupFormProps) {
  const freshSignIn = useFreshSignIn();
  const refetchSecurity = useSecurityRefetch();
  const form = useZodForm({
    schema,
    defaultValues: { code: '' },
    async onSubmit(values) {
      const { codes } = await freshSignIn.run(() => confirmAuthenticator(values));
      showSuccess('Authenticator added');
      onConfirmed(codes);
      await refetchSecurity();
    },
  });

  function openAuthenticator() {
    return Linking.openURL(setup.provisioningUri).catch(() =>
      showFailure('No authenticator app is on this phone. Install one, or copy the key.'),
    );
  }

  return (
    <FormScreen form={form} title="Authenticator app" submitLabel="Turn on">
      <Section title="1. Add Dormer to your app">
        <Button
          variant="secondary"
          icon={ExternalLink}
          label="Open my authenticator"
          onPress={openAuthenticator}
        />
        <Text variant="caption" align="center">
          Or scan this from another device, or copy the key.
        </Text>
        <View
          accessible
          role="img"
          aria-label="QR code of the setup key"
          style={{ alignSelf: 'center', overflow: 'hidden', borderRadius: radii.tile }}
        >
          <SvgXml xml={setup.qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        </View>
        <ListGroup>
          <CopyRow
            label="Setup key"
            value={setup.secret}
            displayText={setup.secret.match(/.{4}/g)?.join(' ')}
          />
        </ListGroup>
      </Section>
      <Section title="2. Enter the code it shows">
        <TextField
          control={form.control}
          name="code"
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          formatText={(text) => text.replace(/\D/g, '').slice(0, 6)}
        />
      </Section>
      {freshSignIn.sheet}
    </FormScreen>
  );
}
