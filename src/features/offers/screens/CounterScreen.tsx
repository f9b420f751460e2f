import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { recordOfferCounter } from '@/api/generated/api';
import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { FormError, SubmitButton, useDiscardGuard, useZodForm } from '@/components/form';
import { navigateBack, Screen, showSuccess, StackHeader, Text } from '@/components/ui';

import { CommonCounterFields, OtherCounterFields } from '../components/CounterFields';
import { NegotiationBoundary } from '../components/NegotiationBoundary';
import { VersionChips } from '../components/VersionChips';
import { VersionUploadSheet } from '../components/VersionUploadButton';
import { applyCounter, buildCounterValues, counterSchema } from '../counterForm';
import { useOfferUpdate } from '../hooks/useOfferActions';
import { getOfferAddress, OFFER_ERROR_MESSAGES } from '../offerText';
import { findVersion } from '../offerVersions';

const TITLE = 'Seller’s counter';

export function CounterScreen() {
  return (
    <NegotiationBoundary title={TITLE}>
      {(offer, version) => <CounterForm offer={offer} latestVersion={version} />}
    </NegotiationBoundary>
  );
}

function CounterForm({ offer, latestVersion }: { offer: OfferDetail; latestVersion: OfferVersionDetail }) {
  const updateOffer = useOfferUpdate();
  const [counterId] = useState(randomUUID);
  // The recorded counter becomes the latest version while this screen is still showing.
  const [version, setVersion] = useState(latestVersion);
  const recordedCounter = findVersion(offer, counterId);
  const form = useZodForm({
    schema: counterSchema,
    defaultValues: buildCounterValues(version.terms),
    errorMessages: OFFER_ERROR_MESSAGES,
    async onSubmit(output) {
      const counter = {
        id: counterId,
        answeredVersionId: version.id,
        terms: applyCounter(version.terms, output),
      };
      updateOffer(await recordOfferCounter(offer.id, counter, { headers: { 'Idempotency-Key': counterId } }));
      showSuccess('Counter recorded');
    },
  });
  useDiscardGuard(form.control);

  function selectVersion(answeredVersion: OfferVersionDetail) {
    setVersion(answeredVersion);
    form.reset(buildCounterValues(answeredVersion.terms), { keepDirtyValues: true });
  }

  const fieldProps = { control: form.control, version, timezone: offer.timezone };
  return (
    <Screen
      header={<StackHeader title={TITLE} subtitle={getOfferAddress(offer)} />}
      offlineMessage="Recording a counter needs a connection."
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label="Record the counter" />
        </>
      }
    >
      <VersionChips
        label="The version that the seller answered"
        offer={offer}
        selectedId={version.id}
        onSelect={selectVersion}
      />
      <Text variant="heading" role="heading">
        What did the seller change?
      </Text>
      <CommonCounterFields {...fieldProps} />
      <OtherCounterFields {...fieldProps} />
      {recordedCounter && (
        <VersionUploadSheet version={recordedCounter} kind="counter" onClose={navigateBack} />
      )}
    </Screen>
  );
}
