import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { getErrorMessage } from '@/api/errors';
import { createOffer } from '@/api/generated/api';
import type { OfferCreationInput } from '@/api/generated/api.schemas';
import { FormError, SubmitButton, useZodForm } from '@/components/form';
import { Banner, Button, DetailSkeleton, Row, Screen, Section, StackHeader } from '@/components/ui';
import { MlsNumberField } from '@/features/listings';
import { TransactionPicker } from '@/features/transactions';

import { mlsNumberSchema } from '../components/MlsNumberRow';
import { StepQuestion } from '../components/StepParts';
import { WRITER_ERROR_MESSAGES } from '../errorMessages';
import { getDraftQueryOptions } from '../hooks/useDraftEditor';

const ERROR_MESSAGES = { ...WRITER_ERROR_MESSAGES, network: 'Starting an offer needs a connection.' };

/** With `sourceOfferId` or `buyerAgreementId`, the buyers and their terms come from that record. */
export function StartOfferScreen() {
  const { transactionId, sourceOfferId, buyerAgreementId } = useLocalSearchParams<{
    transactionId?: string;
    sourceOfferId?: string;
    buyerAgreementId?: string;
  }>();
  const queryClient = useQueryClient();

  async function startOffer(input: OfferCreationInput) {
    const draft = await createOffer({ ...input, sourceOfferId, buyerAgreementId });
    queryClient.setQueryData(getDraftQueryOptions(draft.id).queryKey, draft);
    router.replace(`/offer-writer/${draft.id}?isNew=true`);
  }

  const form = useZodForm({
    schema: mlsNumberSchema,
    defaultValues: { mlsNumber: '' },
    errorMessages: ERROR_MESSAGES,
    onSubmit: startOffer,
  });
  const { mutate: startWithoutMlsNumber, isPending, error } = useMutation({ mutationFn: startOffer });

  useEffect(() => {
    if (transactionId) startWithoutMlsNumber({ transactionId });
  }, [transactionId, startWithoutMlsNumber]);

  const header = (
    <StackHeader backStyle="close" title={sourceOfferId ? 'Same terms, another home' : 'New offer'} />
  );
  if (isPending) {
    return (
      <Screen header={header}>
        <DetailSkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineMessage="Starting an offer needs a connection. Drafts you have opened still work."
      footer={<SubmitButton form={form} label="Start the offer" />}
    >
      {error && <Banner tone="negative" title={getErrorMessage(error, ERROR_MESSAGES)} />}
      <StepQuestion
        question="Which home is it?"
        detail="The MLS fills in the home, its price and its documents."
      />
      <MlsNumberField
        isLarge
        autoFocus
        control={form.control}
        name="mlsNumber"
        label="MLS number"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Row>
        <Button
          variant="link"
          label="No MLS number? Enter the home by hand"
          onPress={() => startWithoutMlsNumber({})}
        />
      </Row>
      <Section title="Or pick a transaction">
        <TransactionPicker
          status="listing"
          side="buyer"
          emptyMessage="You have no buyer’s transaction waiting for an offer."
          onSelect={({ id }) => startWithoutMlsNumber({ transactionId: id })}
        />
      </Section>
    </Screen>
  );
}
