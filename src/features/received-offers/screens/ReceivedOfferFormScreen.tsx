import { useLocalSearchParams } from 'expo-router';
import { useFormState } from 'react-hook-form';

import { recordReceivedOffer, updateReceivedOffer } from '@/api/generated/api';
import type { ReceivedOfferDetail, ReceivedOfferOverview } from '@/api/generated/api.schemas';
import { FormError, SubmitButton, useDiscardGuard, useZodForm } from '@/components/form';
import { Banner, navigateBack, QueryFallback, Screen, StackHeader } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { DocumentField } from '@/features/documents';
import { formatCents } from '@/lib/money';

import { OfferBoundary } from '../components/OfferBoundary';
import { BuyerAgentFields, BuyerFields } from '../components/OfferPeopleFields';
import { ContingencyFields, DateFields, PaymentFields, PriceFields } from '../components/OfferTermFields';
import { RECEIVED_OFFER_ERROR_MESSAGES } from '../errorMessages';
import { useReceivedOffersQuery } from '../hooks/useReceivedOffersQuery';
import { buildDefaultValues, type ReceivedOfferControl, receivedOfferSchema } from '../offerForm';

const RECORD_TITLE = 'Record an offer';

export function RecordReceivedOfferScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useReceivedOffersQuery(transactionId);
  if (query.data) return <OfferForm overview={query.data} />;
  return (
    <Screen header={<StackHeader title={RECORD_TITLE} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function EditReceivedOfferScreen() {
  return <OfferBoundary>{(props) => <OfferForm {...props} />}</OfferBoundary>;
}

function OfferForm({ overview, offer }: { overview: ReceivedOfferOverview; offer?: ReceivedOfferDetail }) {
  const { transaction } = overview;
  const saveChange = useSaveChange(navigateBack);
  const form = useZodForm({
    schema: receivedOfferSchema,
    defaultValues: buildDefaultValues(offer),
    errorMessages: RECEIVED_OFFER_ERROR_MESSAGES,
    onSubmit: (input) =>
      offer
        ? saveChange(updateReceivedOffer(offer.id, input), 'Offer updated')
        : saveChange(recordReceivedOffer(transaction.id, input), 'Offer recorded'),
  });
  const { control } = form;
  useDiscardGuard(control);

  return (
    <Screen
      header={
        <StackHeader
          backStyle="close"
          title={offer ? 'Edit offer' : RECORD_TITLE}
          subtitle={transaction.address}
        />
      }
      offlineMessage="Saving an offer needs a connection."
      footer={
        <>
          <FormError form={form} />
          <InvalidTermsNotice control={control} />
          <SubmitButton form={form} label="Save offer" />
        </>
      }
    >
      <DocumentField
        control={control}
        name="documentId"
        label="The offer’s PDF"
        transactionId={transaction.id}
      />
      <BuyerFields
        control={control}
        onAddBuyer={() => form.setValue('terms.buyerNames', [...form.getValues('terms.buyerNames'), ''])}
      />
      <PriceFields
        control={control}
        hint={
          transaction.status === 'listing' ? `Listed at ${formatCents(transaction.priceCents)}.` : undefined
        }
      />
      <PaymentFields control={control} stateCode={transaction.stateCode} />
      <ContingencyFields
        control={control}
        stateCode={transaction.stateCode}
        isLeadPaintRegulated={overview.isLeadPaintRegulated}
      />
      <DateFields control={control} timezone={transaction.timezone} />
      <BuyerAgentFields control={control} />
    </Screen>
  );
}

/** The form is long, and a date or choice cannot take focus to scroll itself into view. */
function InvalidTermsNotice({ control }: { control: ReceivedOfferControl }) {
  const { errors } = useFormState({ control });
  return errors.terms ? <Banner tone="negative" title="Some fields above need attention." /> : null;
}
