import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { FormScreen, PhoneField, TextField, useZodForm } from '@/components/form';
import { formatPhone } from '@/lib/phone';
import { optionalPhoneSchema, optionalTextSchema, requireText } from '@/lib/validation';

import { useProfileSave } from '../hooks/useProfileSave';

const schema = z.object({
  name: requireText('Enter your name.'),
  phone: optionalPhoneSchema,
  licenseNumber: optionalTextSchema,
  specialties: z.string().transform((text) =>
    text
      .split(',')
      .map((specialty) => specialty.trim())
      .filter(Boolean),
  ),
});

export function ProfileDetailsScreen() {
  const user = useCurrentUser();
  const form = useZodForm({
    schema,
    defaultValues: {
      name: user.name,
      phone: formatPhone(user.phone ?? ''),
      licenseNumber: user.licenseNumber ?? '',
      specialties: user.specialties.join(', '),
    },
    onSubmit: useProfileSave(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title="Your details">
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="As it appears on your license."
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField control={control} name="phone" label="Mobile phone" autoComplete="tel" />
      <TextField
        control={control}
        name="licenseNumber"
        label="License number"
        hint="Printed on your offers and buyer agreements."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="specialties"
        label="Specialties"
        hint="Separate them with commas."
        placeholder="Condos, Relocation, Spanish"
      />
    </FormScreen>
  );
}
