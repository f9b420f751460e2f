import { useState } from 'react';
import { z } from 'zod';

import { previewReceivedOfferAcceptance } from '@/api/generated/api';
import {
  DateField,
  FormError,
  MoneyField,
  MultipleChoiceField,
  SubmitButton,
  useDiscardGuard,
  useZodForm,
} from '@/components/form';
import { Screen, StackHeader } from '@/components/ui';
import {
  CountingOverrideSection,
  countingOverrideSchema,
  NO_OVERRIDE,
  useContractSetupQuery,
} from '@/features/deadlines';
import { DocumentField } from '@/features/documents';
import { formatCents } from '@/lib/money';
import { requireValue } from '@/lib/validation';

import { type AcceptanceReview, AcceptanceReviewSheet } from '../components/AcceptanceReviewSheet';
import { OfferBoundary, type OfferProps } from '../components/OfferBoundary';
import { RECEIVED_OFFER_ERROR_MESSAGES } from '../errorMessages';
import { isOfferOpen } from '../offerStatus';

const acceptanceSchema = z.object({
  acceptedOn: requireValue(z.string(), 'Choose the day that the last party signed.'),
  priceCents: requireValue(z.number(), 'Enter the final price.'),
  closeDate: z.string(),
  possessionOn: z.string().nullable(),
  signedDocumentId: z.string().nullable(),
  backupOfferIds: z.array(z.string()),
  formOverride: countingOverrideSchema,
});

export function AcceptReceivedOfferScreen() {
  return <OfferBoundary>{(props) => <AcceptanceForm {...props} />}</OfferBoundary>;
}

function AcceptanceForm({ offer, overview: { transaction, offers } }: OfferProps) {
  const { priceCents, escalationCapCents, closeDate, possessionOn } = offer.terms;
  const { timezone } = transaction;
  const otherOffers = offers.filter((other) => other.id !== offer.id && isOfferOpen(other));
  const timelineDefaults = useContractSetupQuery(transaction.id).data?.defaults;
  const [review, setReview] = useState<AcceptanceReview | null>(null);
  const form = useZodForm({
    schema: acceptanceSchema,
    defaultValues: {
      // Acceptance is often recorded the next morning, and every deadline counts from it.
      acceptedOn: null,
      priceCents: escalationCapCents ? null : priceCents,
      closeDate,
      possessionOn,
      signedDocumentId: null,
      formOverride: NO_OVERRIDE,
      backupOfferIds: otherOffers.filter(({ status }) => status === 'backup').map(({ id }) => id),
    },
    errorMessages: RECEIVED_OFFER_ERROR_MESSAGES,
    async onSubmit(input) {
      setReview({ input, preview: await previewReceivedOfferAcceptance(offer.id, input) });
    },
  });
  const { control } = form;
  useDiscardGuard(control);

  function closeReview() {
    setReview(null);
    form.resumeEditing();
  }

  return (
    <Screen
      header={<StackHeader backStyle="close" title="Accept the offer" subtitle={offer.buyerLabel} />}
      offlineMessage="Accepting needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Review the timeline" />
        </>
      }
    >
      <DateField
        control={control}
        name="acceptedOn"
        label="Effective date"
        hint={`${offer.status === 'backup' ? 'The day this offer moved into first position' : 'The day the last party signed'}. Deadlines count from it.`}
        timezone={timezone}
      />
      <MoneyField
        control={control}
        name="priceCents"
        label="Final price"
        hint={
          escalationCapCents
            ? `After escalation: from ${formatCents(priceCents)} to ${formatCents(escalationCapCents)}.`
            : undefined
        }
      />
      <DateField control={control} name="closeDate" label="Closing" timezone={timezone} />
      {possessionOn && (
        <DateField control={control} name="possessionOn" label="Possession" timezone={timezone} isClearable />
      )}
      <DocumentField
        control={control}
        name="signedDocumentId"
        label="Signed copy"
        hint="Without it, Time of sale keeps an open item for it."
        transactionId={transaction.id}
        uploadName="Signed purchase agreement"
      />
      {otherOffers.length > 0 && (
        <MultipleChoiceField
          control={control}
          name="backupOfferIds"
          label="Keep as backups"
          hint="The others are marked rejected. Dormer doesn’t contact their agents."
          options={otherOffers.map(({ id, buyerLabel, terms }) => ({
            value: id,
            label: `${buyerLabel}, ${formatCents(terms.priceCents)}`,
          }))}
        />
      )}
      {timelineDefaults && (
        <CountingOverrideSection control={control} name="formOverride" defaults={timelineDefaults} />
      )}
      {review && (
        <AcceptanceReviewSheet
          {...review}
          transactionId={transaction.id}
          offerId={offer.id}
          otherOffers={otherOffers}
          onClose={closeReview}
        />
      )}
    </Screen>
  );
}
