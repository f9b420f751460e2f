import { z } from 'zod';

import { createParty, deleteParty, updateParty } from '@/api/generated/api';
import { type Party, PartyRole, type TransactionOverview } from '@/api/generated/api.schemas';
import {
  ChoiceField,
  EmailField,
  FormSheet,
  PhoneField,
  RemoveButton,
  TextField,
  useZodForm,
} from '@/components/form';
import { useSaveChange } from '@/components/useSaveChange';
import { formatPhone } from '@/lib/phone';
import { optionalEmailSchema, optionalPhoneSchema, optionalTextSchema, requireText } from '@/lib/validation';

import { ROLE_OPTIONS } from '../roles';
import { type ContactDetails, ContactSources } from './ContactSources';

const contactSchema = z.object({
  role: z.enum(PartyRole),
  name: requireText('Enter a name.'),
  company: optionalTextSchema,
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
});

function buildFormValues(contact: ContactDetails | undefined, defaultRole: PartyRole) {
  return {
    role: contact?.role ?? defaultRole,
    name: contact?.name ?? '',
    company: contact?.company ?? '',
    phone: formatPhone(contact?.phone ?? ''),
    email: contact?.email ?? '',
  };
}

interface ContactSheetProps {
  transaction: TransactionOverview;
  /** Leave it out to add a contact. */
  party?: Party;
  onClose: () => void;
}

export function ContactSheet({ transaction, party, onClose }: ContactSheetProps) {
  const saveChange = useSaveChange(onClose);
  const form = useZodForm({
    schema: contactSchema,
    defaultValues: buildFormValues(party, transaction.side),
    onSubmit: (input) =>
      party
        ? saveChange(updateParty(party.id, input), 'Contact saved')
        : saveChange(createParty(transaction.id, input), 'Contact added'),
  });

  function fillForm(contact: ContactDetails) {
    form.reset(buildFormValues(contact, form.getValues('role')), { keepDefaultValues: true });
  }

  return (
    <FormSheet form={form} title={party ? 'Edit contact' : 'Add contact'} onClose={onClose}>
      {!party && <ContactSources onPick={fillForm} />}
      <ChoiceField control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <PhoneField control={form.control} name="phone" label="Phone" />
      <EmailField control={form.control} name="email" label="Email" />
      <TextField control={form.control} name="company" label="Company" autoCapitalize="words" />
      {party && (
        <RemoveButton
          label="Remove contact"
          question={`Remove ${party.name}?`}
          onRemove={() => saveChange(deleteParty(party.id), 'Contact removed')}
        />
      )}
    </FormSheet>
  );
}
