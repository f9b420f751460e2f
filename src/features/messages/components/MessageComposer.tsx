import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import { previewClientMessage, sendClientMessage } from '@/api/generated/api';
import type {
  ClientMessageInput,
  ClientMessageInputKind,
  MessagePreview,
  Party,
} from '@/api/generated/api.schemas';
import {
  ChoiceField,
  FieldError,
  FormError,
  SubmitButton,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { Column, navigateBack, Screen, StackHeader } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { addCalendarDays, buildInstant, getToday } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { useIsOnline } from '@/offline/useIsOnline';

import { useChannelAvailabilityQuery } from '../hooks/messageQueries';
import { CHANNEL_LABELS, MESSAGE_ERRORS, MESSAGE_KINDS } from '../messageDisplay';
import { messageSchema } from '../messageForm';
import { ReportFields, ScheduleFields, VendorFields } from './KindFields';
import { PreviewSheet } from './PreviewSheet';

interface MessageComposerProps {
  transactionId: string;
  kind: ClientMessageInputKind;
  parties: Party[];
  defaultParty: Party;
  vendorIds: string[];
  reviewUrl: string | null;
}

export function MessageComposer({
  transactionId,
  kind,
  parties,
  defaultParty,
  vendorIds,
  reviewUrl,
}: MessageComposerProps) {
  const { timezone } = useCurrentUser().office;
  const isOnline = useIsOnline();
  const saveChange = useSaveChange(navigateBack);
  // One ID for the screen, so that sending again after a lost response cannot duplicate the message.
  const [messageId] = useState(() => randomUUID());
  const [draft, setDraft] = useState<{ input: ClientMessageInput; preview: MessagePreview } | null>(null);
  const form = useZodForm({
    schema: messageSchema,
    defaultValues: {
      partyId: defaultParty.id,
      channel: !defaultParty.email && defaultParty.phone ? 'sms' : 'email',
      note: '',
      isScheduled: false,
      sendAt: buildInstant(addCalendarDays(getToday(timezone), 1), '09:00', timezone),
      periodDays: 7,
      feedbackIds: [],
      vendorIds,
      reviewUrl: reviewUrl ?? '',
    },
    errorMessages: MESSAGE_ERRORS,
    onSubmit: async (values) => {
      const input = { ...values, id: messageId, kind };
      setDraft({ input, preview: await previewClientMessage(transactionId, input) });
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const [partyId, channel] = useWatch({ control, name: ['partyId', 'channel'] });
  const party = parties.find(({ id }) => id === partyId);
  const availability = useChannelAvailabilityQuery(partyId).data;
  const channelExplanation =
    channel === 'email' ? availability?.emailBlockExplanation : availability?.smsBlockExplanation;
  const blockExplanation = isOnline ? channelExplanation : 'Sending needs a connection.';

  function closePreview() {
    setDraft(null);
    form.resumeEditing();
  }

  return (
    <Screen
      header={<StackHeader title={MESSAGE_KINDS[kind].label} />}
      offlineMessage="What you type stays here until you reconnect."
      footer={
        <>
          {blockExplanation ? <FieldError message={blockExplanation} /> : <FormError form={form} />}
          <SubmitButton form={form} label="Preview" disabled={Boolean(blockExplanation)} />
        </>
      }
    >
      <Column gap="lg">
        <ChoiceField
          control={control}
          name="partyId"
          label="To"
          options={parties.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <ChoiceField
          control={control}
          name="channel"
          label="Send by"
          options={[
            { value: 'email', label: CHANNEL_LABELS.email, description: party?.email ?? undefined },
            { value: 'sms', label: CHANNEL_LABELS.sms, description: formatPhone(party?.phone ?? '') },
          ]}
        />
        {kind === 'activity_report' && <ReportFields control={control} transactionId={transactionId} />}
        {kind === 'vendor_list' && <VendorFields control={control} />}
        {kind === 'review_request' && (
          <TextField
            control={control}
            name="reviewUrl"
            label="Your review link"
            hint="Your page on Google, Zillow or another site. It’s saved for next time."
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <TextField
          control={control}
          name="note"
          label={kind === 'reminder' ? 'Reminder' : 'Your note (optional)'}
          multiline
          maxLength={2000}
        />
        {(kind === 'reminder' || kind === 'review_request') && <ScheduleFields control={control} />}
      </Column>
      {draft && (
        <PreviewSheet
          preview={draft.preview}
          onSend={() =>
            saveChange(
              sendClientMessage(transactionId, draft.input),
              draft.preview.isImmediate ? 'Message on its way' : 'Message scheduled',
            )
          }
          onClose={closePreview}
        />
      )}
    </Screen>
  );
}
