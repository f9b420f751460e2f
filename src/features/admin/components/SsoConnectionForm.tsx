import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { saveSsoConnection } from '@/api/generated/api';
import { SsoConnectionProtocol, type SsoSettings } from '@/api/generated/api.schemas';
import { ChoiceField, FormScreen, PasswordField, TextField, useZodForm } from '@/components/form';
import { CopyRow, ListGroup, navigateBack, Section, showSuccess } from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';
import { optionalTextSchema } from '@/lib/validation';

import { useRefetchAll } from '../hooks/adminQueries';
import { PROTOCOL_OPTIONS, SSO_SETTINGS_ERROR_MESSAGES } from '../ssoText';

// The server says which fields each protocol needs.
const schema = z.object({
  protocol: z.enum(SsoConnectionProtocol),
  issuerUrl: optionalTextSchema,
  authorizationUrl: optionalTextSchema,
  tokenUrl: optionalTextSchema,
  userinfoUrl: optionalTextSchema,
  scope: optionalTextSchema,
  subjectField: optionalTextSchema,
  emailField: optionalTextSchema,
  clientId: optionalTextSchema,
  clientSecret: optionalTextSchema,
  metadataUrl: optionalTextSchema,
  metadataXml: optionalTextSchema,
});

export function SsoConnectionForm({
  settings: { connection, callbackUrl, samlEntityId },
}: {
  settings: SsoSettings;
}) {
  const freshSignIn = useFreshSignIn();
  const refetchAll = useRefetchAll();
  const form = useZodForm({
    schema,
    defaultValues: {
      protocol: connection?.protocol ?? 'oidc',
      issuerUrl: connection?.issuerUrl ?? '',
      authorizationUrl: connection?.authorizationUrl ?? '',
      tokenUrl: connection?.tokenUrl ?? '',
      userinfoUrl: connection?.userinfoUrl ?? '',
      scope: connection?.scope ?? '',
      subjectField: connection?.subjectField ?? '',
      emailField: connection?.emailField ?? '',
      clientId: connection?.clientId ?? '',
      clientSecret: '',
      metadataUrl: connection?.metadataUrl ?? '',
      metadataXml: connection?.metadataXml ?? '',
    },
    errorMessages: SSO_SETTINGS_ERROR_MESSAGES,
    async onSubmit(values) {
      await freshSignIn.run(() => saveSsoConnection(values));
      await refetchAll();
      showSuccess('Saved. Now run a test');
      navigateBack();
    },
  });
  const protocol = useWatch({ control: form.control, name: 'protocol' });
  const valueProps = { control: form.control, autoCapitalize: 'none', autoCorrect: false } as const;
  const urlProps = { ...valueProps, inputMode: 'url', placeholder: 'https://' } as const;

  return (
    <FormScreen form={form} title="Identity provider">
      <ChoiceField control={form.control} name="protocol" label="Protocol" options={PROTOCOL_OPTIONS} />
      <Section title="Give your provider">
        <ListGroup>
          <CopyRow label={protocol === 'saml' ? 'Reply (ACS) URL' : 'Redirect URI'} value={callbackUrl} />
          {protocol === 'saml' && <CopyRow label="Entity ID" value={samlEntityId} />}
        </ListGroup>
      </Section>
      <Section title="From your provider">
        {protocol === 'oidc' && <TextField {...urlProps} name="issuerUrl" label="Issuer URL" />}
        {protocol === 'oauth2' && (
          <>
            <TextField {...urlProps} name="authorizationUrl" label="Authorization URL" />
            <TextField {...urlProps} name="tokenUrl" label="Token URL" />
            <TextField {...urlProps} name="userinfoUrl" label="User info URL" />
            <TextField
              {...valueProps}
              name="scope"
              label="Scope"
              hint="Whatever gives access to the email, if anything."
            />
            <TextField {...valueProps} name="subjectField" label="User ID field" placeholder="sub" />
            <TextField {...valueProps} name="emailField" label="Email field" placeholder="email" />
          </>
        )}
        {protocol === 'saml' ? (
          <>
            <TextField
              {...urlProps}
              name="metadataUrl"
              label="Metadata URL"
              hint="With an address, a renewed certificate is picked up by itself."
            />
            <TextField
              {...valueProps}
              name="metadataXml"
              label="Or paste the metadata XML"
              multiline
              numberOfLines={4}
            />
          </>
        ) : (
          <>
            <TextField {...valueProps} name="clientId" label="Client ID" />
            <PasswordField
              control={form.control}
              name="clientSecret"
              label="Client secret"
              autoComplete="off"
              hint={connection?.hasClientSecret ? 'Leave it blank to keep the saved one.' : undefined}
            />
          </>
        )}
      </Section>
      {freshSignIn.sheet}
    </FormScreen>
  );
}
