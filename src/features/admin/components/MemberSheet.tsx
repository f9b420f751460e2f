import { z } from 'zod';

import { useCurrentUser } from '@/api/currentUser';
import { inviteMember, updateMember } from '@/api/generated/api';
import { type ManagedMember, ManagedMemberRole } from '@/api/generated/api.schemas';
import { useOfficesQuery } from '@/api/offices';
import { ChoiceField, EmailField, FormSheet, SelectField, TextField, useZodForm } from '@/components/form';
import { showSuccess } from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';
import { emailSchema, requireText } from '@/lib/validation';

import { useRefetchAll } from '../hooks/adminQueries';
import { MEMBER_ERROR_MESSAGES, ROLE_OPTIONS } from '../memberText';

const schema = z.object({
  name: requireText('Enter their name.'),
  email: emailSchema,
  officeId: z.string(),
  role: z.enum(ManagedMemberRole),
});

/** Edits `member`, or invites someone when there is none. */
export function MemberSheet({ member, onClose }: { member?: ManagedMember; onClose: () => void }) {
  const user = useCurrentUser();
  const offices = useOfficesQuery().data ?? [user.office];
  const freshSignIn = useFreshSignIn();
  const refetchAll = useRefetchAll();
  const form = useZodForm({
    schema,
    defaultValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      officeId: member?.officeId ?? user.office.id,
      role: member?.role ?? 'agent',
    },
    errorMessages: MEMBER_ERROR_MESSAGES,
    async onSubmit(values) {
      await freshSignIn.run(() => (member ? updateMember(member.id, values) : inviteMember(values)));
      await refetchAll();
      onClose();
      showSuccess(member ? 'Member saved' : `Invited ${values.name}`);
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={member ? 'Edit member' : 'Invite someone'}
      submitLabel={member ? 'Save' : 'Send invitation'}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" autoFocus={!member} autoCapitalize="words" />
      <EmailField
        control={control}
        name="email"
        label="Work email"
        hint={member && 'Changing it signs them out.'}
      />
      <SelectField
        control={control}
        name="officeId"
        label="Office"
        options={offices.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {user.role === 'admin' && (
        <ChoiceField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
      )}
      {freshSignIn.sheet}
    </FormSheet>
  );
}
