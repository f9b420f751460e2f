import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { previewAmendment } from '@/api/generated/api';
import { FormError, SubmitButton, useDiscardGuard, useZodForm } from '@/components/form';
import { Banner, Screen, StackHeader, Text } from '@/components/ui';
import { DocumentField } from '@/features/documents';

import { amendmentSchema, buildAmendmentInput, buildDefaultValues } from '../amendmentForm';
import { AmendmentFields } from '../components/AmendmentFields';
import { type AmendmentReview, AmendmentReviewSheet } from '../components/AmendmentReviewSheet';
import { type OpenContract, OpenContractBoundary } from '../components/OpenContractBoundary';
import { CONTRACT_ERROR_MESSAGES } from '../errorMessages';

export function AmendmentFormScreen() {
  return (
    <OpenContractBoundary title="New amendment">
      {(overview) => <AmendmentForm {...overview} />}
    </OpenContractBoundary>
  );
}

function AmendmentForm({ transaction, contract, amendments }: OpenContract) {
  const { revises } = useLocalSearchParams<{ revises?: string }>();
  const revised = amendments.find(({ id }) => id === revises);
  const stateName = contract.mandatoryFormStateName;
  const [review, setReview] = useState<AmendmentReview | null>(null);
  const form = useZodForm({
    schema: amendmentSchema,
    defaultValues: buildDefaultValues(contract, revised),
    errorMessages: CONTRACT_ERROR_MESSAGES,
    async onSubmit(values) {
      const input = buildAmendmentInput(values, revised?.id);
      setReview({ input, preview: await previewAmendment(transaction.id, input) });
    },
  });
  useDiscardGuard(form.control);

  function closeReview() {
    setReview(null);
    form.resumeEditing();
  }

  function getSubmitLabel({ input }: AmendmentReview) {
    if (input.documentId) return 'Save amendment';
    return stateName ? 'Generate summary' : 'Generate amendment';
  }

  return (
    <Screen
      header={
        <StackHeader
          backStyle="close"
          title={revised ? `Revise ${revised.title}` : 'New amendment'}
          subtitle={transaction.address}
        />
      }
      offlineMessage="Amending needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Review" />
        </>
      }
    >
      <Text variant="heading">What changes?</Text>
      {stateName && (
        <Banner
          title={`${stateName} requires its own amendment form`}
          message="Attach the completed form below. Without it you get a summary, which can’t be signed."
        />
      )}
      <AmendmentFields control={form.control} contract={contract} timezone={transaction.timezone} />
      <DocumentField
        control={form.control}
        name="documentId"
        label="Written elsewhere"
        hint={stateName ? undefined : 'Attach it, or leave this empty and Dormer writes the amendment.'}
        transactionId={transaction.id}
        uploadName="Amendment"
      />
      {review && (
        <AmendmentReviewSheet
          {...review}
          transactionId={transaction.id}
          submitLabel={getSubmitLabel(review)}
          onClose={closeReview}
        />
      )}
    </Screen>
  );
}
