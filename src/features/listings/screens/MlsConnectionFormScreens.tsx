import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { type MlsConnection, MlsConnectionVendor } from '@/api/generated/api.schemas';
import {
  ChoiceField,
  FormError,
  PasswordField,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { navigateBack, QueryFallback, Screen, Section, showSuccess, StackHeader } from '@/components/ui';
import { optionalTextSchema, requireText } from '@/lib/validation';

import { VENDORS } from '../connectionDisplay';
import { useMlsConnectionQuery, useSaveMlsConnectionMutation } from '../hooks/useMlsSettings';

const VENDOR_OPTIONS = Object.entries(VENDORS).map(([value, texts]) => ({ value, ...texts }));
const SIGN_IN_OPTIONS = [
  { value: false, label: 'Access token' },
  { value: true, label: 'Client ID and secret' },
];
const EXACT_TEXT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

function usesClientCredentials(vendor: MlsConnectionVendor, prefersClientCredentials: boolean): boolean {
  return vendor === 'trestle' || (vendor === 'standard' && prefersClientCredentials);
}

const connectionSchema = z
  .object({
    name: requireText('Enter the name that your agents know it by.'),
    vendor: z.enum(MlsConnectionVendor),
    baseUrl: requireText('Enter the API address.'),
    prefersClientCredentials: z.boolean(),
    tokenUrl: optionalTextSchema,
    clientId: optionalTextSchema,
    secret: optionalTextSchema,
    originatingSystemName: optionalTextSchema,
    listingIdPrefix: optionalTextSchema,
  })
  .refine(
    (values) =>
      values.tokenUrl !== null || !usesClientCredentials(values.vendor, values.prefersClientCredentials),
    {
      path: ['tokenUrl'],
      message: 'Enter the token address.',
    },
  )
  .transform(({ prefersClientCredentials, ...input }) =>
    usesClientCredentials(input.vendor, prefersClientCredentials)
      ? input
      : { ...input, tokenUrl: null, clientId: null },
  );

export function NewMlsConnectionScreen() {
  return <MlsConnectionForm />;
}

export function EditMlsConnectionScreen() {
  const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
  const query = useMlsConnectionQuery(connectionId);
  if (query.data) return <MlsConnectionForm connection={query.data} />;
  return (
    <Screen header={<StackHeader title="Edit connection" />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function MlsConnectionForm({ connection }: { connection?: MlsConnection }) {
  const saveMutation = useSaveMlsConnectionMutation(connection?.id);
  const form = useZodForm({
    schema: connectionSchema,
    defaultValues: {
      name: connection?.name ?? '',
      vendor: connection?.vendor ?? 'standard',
      baseUrl: connection?.baseUrl ?? '',
      prefersClientCredentials: Boolean(connection?.tokenUrl),
      tokenUrl: connection?.tokenUrl ?? '',
      clientId: connection?.clientId ?? '',
      secret: '',
      originatingSystemName: connection?.originatingSystemName ?? '',
      listingIdPrefix: connection?.listingIdPrefix ?? '',
    },
    async onSubmit(input) {
      const { id } = await saveMutation.mutateAsync(input);
      showSuccess('Connection saved');
      if (connection) navigateBack();
      else router.replace(`/admin/mls/${id}`);
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const [vendor, prefersClientCredentials] = useWatch({
    control,
    name: ['vendor', 'prefersClientCredentials'],
  });
  const hasClientFields = usesClientCredentials(vendor, prefersClientCredentials);

  return (
    <Screen
      header={<StackHeader title={connection ? 'Edit connection' : 'Connect an MLS'} />}
      offlineMessage="Saving needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Save" />
        </>
      }
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField control={control} name="vendor" label="Provider" options={VENDOR_OPTIONS} />
      <TextField
        control={control}
        name="baseUrl"
        label="API address"
        placeholder="https://"
        inputMode="url"
        {...EXACT_TEXT_PROPS}
      />
      <Section title="Credentials">
        {vendor === 'standard' && (
          <ChoiceField
            control={control}
            name="prefersClientCredentials"
            label="Signs in with"
            options={SIGN_IN_OPTIONS}
          />
        )}
        {hasClientFields && (
          <>
            <TextField
              control={control}
              name="tokenUrl"
              label="Token address"
              placeholder="https://"
              inputMode="url"
              {...EXACT_TEXT_PROPS}
            />
            <TextField control={control} name="clientId" label="Client ID" {...EXACT_TEXT_PROPS} />
          </>
        )}
        <PasswordField
          control={control}
          name="secret"
          label={hasClientFields ? 'Client secret' : 'Access token'}
          hint={
            connection ? 'Leave it blank to keep the saved one.' : 'Stored encrypted, and never shown again.'
          }
          autoComplete="off"
        />
      </Section>
      <Section title={vendor === 'mls_grid' ? 'Your MLS in the feed' : 'If the feed has several MLSs'}>
        <TextField
          control={control}
          name="originatingSystemName"
          label="Originating system"
          hint="Your MLS’s name in the feed, like northstar."
          {...EXACT_TEXT_PROPS}
        />
        <TextField
          control={control}
          name="listingIdPrefix"
          label="Number prefix"
          hint="Letters that the feed puts before each MLS number, like NST. Agents don’t have to type them."
          {...EXACT_TEXT_PROPS}
          autoCapitalize="characters"
        />
      </Section>
    </Screen>
  );
}
