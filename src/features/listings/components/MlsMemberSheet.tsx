import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { MlsConnection, MlsMember } from '@/api/generated/api.schemas';
import { ChoiceField, FormSheet, TextField, useZodForm } from '@/components/form';
import { showSuccess } from '@/components/ui';
import { optionalTextSchema } from '@/lib/validation';

import { useUpdateMlsMemberMutation } from '../hooks/useMlsSettings';

const memberSchema = z.object({ connectionId: z.string().nullable(), mlsMemberId: optionalTextSchema });

interface MlsMemberSheetProps {
  member: MlsMember;
  connections: MlsConnection[];
  onClose: () => void;
}

export function MlsMemberSheet({ member, connections, onClose }: MlsMemberSheetProps) {
  const updateMutation = useUpdateMlsMemberMutation(member.id);
  const form = useZodForm({
    schema: memberSchema,
    defaultValues: { connectionId: member.connectionId, mlsMemberId: member.mlsMemberId ?? '' },
    async onSubmit(input) {
      await updateMutation.mutateAsync(input);
      showSuccess(input.connectionId ? `${member.name} is linked` : `${member.name} is not linked`);
      onClose();
    },
  });
  const connectionId = useWatch({ control: form.control, name: 'connectionId' });
  const options = [
    ...connections.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'None', description: 'They type each property’s details themselves.' },
  ];
  return (
    <FormSheet form={form} title={member.name} onClose={onClose}>
      <ChoiceField control={form.control} name="connectionId" label="MLS" options={options} />
      {connectionId !== null && (
        <TextField
          control={form.control}
          name="mlsMemberId"
          label="Member ID"
          hint="Their agent ID in that MLS."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </FormSheet>
  );
}
