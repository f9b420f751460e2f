import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { createOffice, updateOffice } from '@/api/generated/api';
import type { Office } from '@/api/generated/api.schemas';
import { FormSheet, MoneyField, PhoneField, SelectField, TextField, useZodForm } from '@/components/form';
import { Column, Row, showSuccess } from '@/components/ui';
import { StateField } from '@/features/addresses';
import { formatPhone } from '@/lib/phone';
import { optionalPhoneSchema, optionalTextSchema, requireText, requireValue } from '@/lib/validation';

import { useRefetchAll } from '../hooks/adminQueries';
import { listTimezoneOptions } from '../timezones';

const schema = z.object({
  name: requireText('Enter a name.'),
  postalAddress: optionalTextSchema,
  stateCode: requireText('Enter the state.'),
  timezone: z.string(),
  phone: optionalPhoneSchema,
  showingFeeCents: requireValue(z.number(), 'Enter a price, or $0.'),
});

/** Edits `office`, or adds one when there is none. */
export function OfficeSheet({ office, onClose }: { office?: Office; onClose: () => void }) {
  const ownOffice = useCurrentUser().office;
  const { stateCode, timezone, showingFeeCents } = office ?? ownOffice;
  const refetchAll = useRefetchAll();
  const form = useZodForm({
    schema,
    defaultValues: {
      name: office?.name ?? '',
      postalAddress: office?.postalAddress ?? '',
      phone: formatPhone(office?.phone ?? ''),
      stateCode,
      timezone,
      showingFeeCents,
    },
    async onSubmit(values) {
      await (office ? updateOffice(office.id, values) : createOffice(values));
      await refetchAll();
      onClose();
      showSuccess('Office saved');
    },
  });
  const { control } = form;

  return (
    <FormSheet form={form} title={office ? 'Edit office' : 'New office'} onClose={onClose}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name="postalAddress"
        label="Postal address"
        placeholder="Street, city, state and ZIP"
        multiline
        submitBehavior="blurAndSubmit"
        autoCapitalize="words"
      />
      <Row align="flex-start" gap="md">
        <Column style={{ flex: 1 }}>
          <StateField control={control} name="stateCode" label="State" />
        </Column>
        <Column style={{ flex: 2.5 }}>
          <SelectField
            control={control}
            name="timezone"
            label="Time zone"
            options={listTimezoneOptions(timezone)}
          />
        </Column>
      </Row>
      <PhoneField control={control} name="phone" label="Phone" />
      <MoneyField
        control={control}
        name="showingFeeCents"
        label="Showing price"
        hint="What an agent pays a colleague to cover a showing."
      />
    </FormSheet>
  );
}
