import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { sendSignerLink } from '@/api/generated/api';
import type { SignatureRequest, Signer } from '@/api/generated/api.schemas';
import { EmailField, FormSheet, useZodForm } from '@/components/form';
import { Button, Divider, Icon, ListRow, Row, showSuccess } from '@/components/ui';
import { emailSchema } from '@/lib/validation';
import { spacing } from '@/theme';

import { getInPersonRoute } from '../navigation';
import { describeSigner, SIGNATURE_ERROR_MESSAGES } from '../signatureTexts';

const STATUS_ICONS = {
  pending: { icon: Clock, color: 'foregroundMuted' },
  signed: { icon: CircleCheck, color: 'positive' },
  declined: { icon: CircleX, color: 'negative' },
} as const;

const linkFormSchema = z.object({ email: emailSchema });

export function SignerList({ request, canAct }: { request: SignatureRequest; canAct: boolean }) {
  const [linkRecipient, setLinkRecipient] = useState<Signer | null>(null);
  return (
    <View>
      {request.signers.map((signer) => (
        <View key={signer.id}>
          <Divider />
          <ListRow
            title={signer.name}
            subtitle={describeSigner(signer, request.timezone)}
            subtitleColor={signer.status === 'pending' && signer.isLinkExpired ? 'warning' : undefined}
            leading={<Icon size={22} {...STATUS_ICONS[signer.status]} />}
          />
          {canAct && signer.status === 'pending' && (
            <Row style={{ paddingBottom: spacing.md }}>
              <Button
                compact
                fill
                variant={signer.method === 'in_person' ? 'primary' : 'secondary'}
                label="Sign here"
                accessibilityLabel={`Sign here as ${signer.name}`}
                onPress={() => router.push(getInPersonRoute(request.id, signer.id))}
              />
              <Button
                compact
                fill
                variant="secondary"
                label={signer.linkSentAt ? 'Remind' : 'Email a link'}
                accessibilityLabel={`${signer.linkSentAt ? 'Remind' : 'Email a link to'} ${signer.name}`}
                onPress={() => setLinkRecipient(signer)}
              />
            </Row>
          )}
        </View>
      ))}
      <Divider />
      {linkRecipient && <SendLinkSheet signer={linkRecipient} onClose={() => setLinkRecipient(null)} />}
    </View>
  );
}

function SendLinkSheet({ signer, onClose }: { signer: Signer; onClose: () => void }) {
  const queryClient = useQueryClient();
  const form = useZodForm({
    schema: linkFormSchema,
    defaultValues: { email: signer.email ?? '' },
    errorMessages: SIGNATURE_ERROR_MESSAGES,
    async onSubmit(values) {
      await sendSignerLink(signer.id, values);
      await queryClient.invalidateQueries();
      showSuccess(`Link sent to ${values.email}`);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`${signer.linkSentAt ? 'Remind' : 'Email'} ${signer.name}`}
      submitLabel="Send link"
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        hint={signer.linkSentAt ? 'If you change the address, the earlier link stops working.' : undefined}
      />
    </FormSheet>
  );
}
