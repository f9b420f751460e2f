import { z } from 'zod';

import { updateBrokerageDetails } from '@/api/generated/api';
import type { BrokerageDetails } from '@/api/generated/api.schemas';
import { FormScreen, TextField, useZodForm } from '@/components/form';
import { navigateBack, QueryFallback, Screen, showSuccess, StackHeader, Text } from '@/components/ui';
import { joinWithAnd } from '@/lib/text';
import { requireText } from '@/lib/validation';

import { useBrokerageDetailsQuery, useRefetchAll } from '../hooks/adminQueries';

const TITLE = 'Firm and licenses';
const schema = z.object({
  name: requireText('Enter the firm’s name.'),
  licenseNumber: requireText('Enter the firm’s license number.'),
  supervisingBrokerName: requireText('Enter the broker’s name.'),
  supervisingBrokerLicenseNumber: requireText('Enter the broker’s license number.'),
});

export function LicensesScreen() {
  const query = useBrokerageDetailsQuery();
  if (query.data) return <LicensesForm key={JSON.stringify(query.data)} details={query.data} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function LicensesForm({ details }: { details: BrokerageDetails }) {
  const refetchAll = useRefetchAll();
  const form = useZodForm({
    schema,
    defaultValues: {
      name: details.name,
      licenseNumber: details.licenseNumber ?? '',
      supervisingBrokerName: details.supervisingBrokerName ?? '',
      supervisingBrokerLicenseNumber: details.supervisingBrokerLicenseNumber ?? '',
    },
    async onSubmit(values) {
      await updateBrokerageDetails(values);
      showSuccess('Licenses saved');
      navigateBack();
      void refetchAll();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={TITLE}>
      <Text color="foregroundMuted">These go on your agents’ offers and buyer agreements.</Text>
      <TextField
        control={control}
        name="name"
        label="Firm name"
        hint="As it’s licensed."
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="licenseNumber"
        label="Firm license number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="supervisingBrokerName"
        label="Supervising broker"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="supervisingBrokerLicenseNumber"
        label="Broker license number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Text variant="caption">
        Members sign in with {joinWithAnd(details.emailDomains.map((domain) => `@${domain}`))} emails. Whoever
        runs Dormer for you can add a domain.
      </Text>
    </FormScreen>
  );
}
