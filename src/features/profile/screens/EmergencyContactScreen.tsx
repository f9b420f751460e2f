import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { FormScreen, PhoneField, TextField, useZodForm } from '@/components/form';
import { Banner } from '@/components/ui';
import { formatPhone } from '@/lib/phone';
import { optionalPhoneSchema, optionalTextSchema } from '@/lib/validation';

import { useProfileSave } from '../hooks/useProfileSave';

const schema = z.object({
  emergencyContactName: optionalTextSchema,
  emergencyContactPhone: optionalPhoneSchema,
});

export function EmergencyContactScreen() {
  const { emergencyContactName, emergencyContactPhone, brokerage } = useCurrentUser();
  const form = useZodForm({
    schema,
    defaultValues: {
      emergencyContactName: emergencyContactName ?? '',
      emergencyContactPhone: formatPhone(emergencyContactPhone ?? ''),
    },
    onSubmit: useProfileSave(),
  });

  return (
    <FormScreen form={form} title="Emergency contact">
      {brokerage.features.emergencyContacts ? (
        <Banner
          title="Your colleagues can see this"
          message={`${brokerage.name} shares emergency contacts.`}
        />
      ) : (
        <Banner
          title="Only you can see this for now"
          message={`Colleagues will too, if ${brokerage.name} turns on emergency contacts.`}
        />
      )}
      <TextField control={form.control} name="emergencyContactName" label="Name" autoCapitalize="words" />
      <PhoneField control={form.control} name="emergencyContactPhone" label="Phone" />
    </FormScreen>
  );
}
