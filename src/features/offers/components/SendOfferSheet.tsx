import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { emailOfferVersion } from '@/api/generated/api';
import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { EmailField, FormSheet, TextField, useZodForm } from '@/components/form';
import { Banner, OfflineBanner, showSuccess } from '@/components/ui';
import { emailSchema } from '@/lib/validation';

import { useOfferUpdate } from '../hooks/useOfferActions';
import { OFFER_ERROR_MESSAGES } from '../offerText';

const sendSchema = z.object({ recipientEmail: emailSchema, coverNote: z.string() });

function buildCoverNote({ listingAgentName, ownerName }: OfferDetail, version: OfferVersionDetail): string {
  const greeting = listingAgentName ? `Hi ${listingAgentName.split(' ')[0]},` : 'Hello,';
  const subject = version.changes.length > 0 ? 'revised offer' : 'offer';
  return `${greeting}\nHere is my buyers’ ${version.isSummary ? 'summary of terms' : subject}. Please confirm that you received it.\n${ownerName}`;
}

interface SendOfferSheetProps {
  offer: OfferDetail;
  version: OfferVersionDetail;
  onClose: () => void;
}

export function SendOfferSheet({ offer, version, onClose }: SendOfferSheetProps) {
  const updateOffer = useOfferUpdate();
  // A retry after a lost response must not email the offer twice.
  const [idempotencyKey] = useState(randomUUID);
  const form = useZodForm({
    schema: sendSchema,
    defaultValues: {
      recipientEmail: version.recipientEmail ?? offer.listingAgentEmail ?? '',
      coverNote: buildCoverNote(offer, version),
    },
    errorMessages: OFFER_ERROR_MESSAGES,
    async onSubmit(email) {
      updateOffer(
        await emailOfferVersion(version.id, email, { headers: { 'Idempotency-Key': idempotencyKey } }),
      );
      showSuccess(`Sending to ${email.recipientEmail}`);
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={`Send version ${version.number}`} submitLabel="Send" onClose={onClose}>
      <OfflineBanner message="Sending needs a connection." />
      {!version.isSigned && !version.isSummary && (
        <Banner
          tone="warning"
          title="Your buyers haven’t signed it"
          message="The seller can’t accept an unsigned offer."
        />
      )}
      {offer.draftChanges.length > 0 && (
        <Banner
          tone="warning"
          title="Your latest edits aren’t in this PDF"
          message="Generate a new version to include them."
        />
      )}
      <EmailField control={form.control} name="recipientEmail" label="Listing agent’s email" />
      <TextField
        control={form.control}
        name="coverNote"
        label="Cover note"
        hint="The price, closing date and expiry are added under it. Replies come to you."
        multiline
      />
    </FormSheet>
  );
}
