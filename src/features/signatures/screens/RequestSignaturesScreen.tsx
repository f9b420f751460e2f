import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/api/currentUser';
import { createSignatureRequest } from '@/api/generated/api';
import type { SignatureSubject, StoredFile } from '@/api/generated/api.schemas';
import { FormError, SubmitButton, TextField, useDiscardGuard, useZodForm } from '@/components/form';
import {
  Banner,
  Button,
  EmptyState,
  navigateBack,
  ProgressSegments,
  QueryFallback,
  Row,
  Screen,
  showSuccess,
  StackHeader,
  Text,
} from '@/components/ui';
import { joinWithAnd } from '@/lib/text';

import { PositionEditor } from '../components/PositionEditor';
import { SignerChoiceCard } from '../components/SignerChoiceCard';
import { useSigningStateQuery } from '../hooks/signatureQueries';
import { buildVersionQuery, getInPersonRoute, type SubjectReference } from '../navigation';
import { hasPlaceToSign } from '../positions';
import { buildDefaultValues, listSelectedSigners, requestFormSchema } from '../requestForm';
import { SIGNATURE_ERROR_MESSAGES } from '../signatureTexts';

export function RequestSignaturesScreen() {
  const { subjectType, subjectId } = useLocalSearchParams<SubjectReference>();
  const reference = { subjectType, subjectId };
  const query = useSigningStateQuery(reference);
  // The form copies the signers once, so it waits for current ones instead of using cached ones.
  const subject = query.isFetchedAfterMount ? query.data?.subject : undefined;
  const blockingReason = subject?.unavailableReason ?? subject?.uploadOnlyReason;

  if (subject?.file && !blockingReason) {
    return <RequestForm key={subject.file.id} reference={reference} subject={subject} file={subject.file} />;
  }
  return (
    <Screen
      header={<StackHeader backStyle="close" title="Get signatures" />}
      offlineMessage="Signing needs a connection."
    >
      {subject ? (
        <EmptyState
          icon={Signature}
          title="This can’t be signed now"
          message={blockingReason ?? 'Its PDF isn’t ready yet.'}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

interface RequestFormProps {
  reference: SubjectReference;
  subject: SignatureSubject;
  file: StoredFile;
}

function RequestForm({ reference, subject, file }: RequestFormProps) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const [step, setStep] = useState<'signers' | 'positions'>('signers');
  const form = useZodForm({
    schema: requestFormSchema,
    defaultValues: buildDefaultValues(subject, user.email),
    errorMessages: SIGNATURE_ERROR_MESSAGES,
    async onSubmit({ signers, addedPositions, message }) {
      const body = {
        ...reference,
        fileId: file.id,
        signers: listSelectedSigners(signers),
        addedPositions,
        message,
      };
      const request = await createSignatureRequest(body);
      void queryClient.invalidateQueries();
      const linkNames = request.signers.filter(({ method }) => method === 'link').map(({ name }) => name);
      if (linkNames.length > 0) showSuccess(`Sent to ${joinWithAnd(linkNames)}`);
      const inPersonSigner = request.signers.find(({ method }) => method === 'in_person');
      if (inPersonSigner) router.replace(getInPersonRoute(request.id, inPersonSigner.id));
      else navigateBack();
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const [signerChoices, addedPositions] = useWatch({ control, name: ['signers', 'addedPositions'] });
  const signers = listSelectedSigners(signerChoices);
  const hasLinkSigners = signers.some(({ method }) => method === 'link');
  const unplacedNames = signers
    .filter((signer) => !hasPlaceToSign(signer, [...subject.positions, ...addedPositions]))
    .map(({ name }) => name);

  async function showPositionsStep() {
    if (await form.trigger('signers', { shouldFocus: true })) setStep('positions');
  }

  const header = (
    <>
      <StackHeader
        backStyle="close"
        title={step === 'signers' ? 'Get signatures' : 'Where they sign'}
        subtitle={subject.title}
      />
      <ProgressSegments label="Steps" completedCount={step === 'signers' ? 1 : 2} totalCount={2} />
    </>
  );

  if (step === 'signers') {
    return (
      <Screen
        header={header}
        offlineMessage="Signing needs a connection."
        footer={
          <Button label="Next: where they sign" disabled={signers.length === 0} onPress={showPositionsStep} />
        }
      >
        <Text variant="heading">Who signs?</Text>
        {signerChoices.map(({ role, index: roleIndex }, index) => (
          <SignerChoiceCard key={`${role}-${roleIndex}`} control={control} index={index} />
        ))}
        {reference.subjectType === 'document' && (
          <Text variant="caption">Someone missing? Add them to the transaction’s contacts first.</Text>
        )}
        {hasLinkSigners && (
          <TextField
            control={control}
            name="message"
            label="Note in the email (optional)"
            multiline
            maxLength={500}
          />
        )}
      </Screen>
    );
  }

  const positionsError =
    form.formState.errors.addedPositions?.message ?? form.formState.errors.signers?.message;
  const footer = (
    <>
      <FormError form={form} />
      {positionsError ? <Banner tone="negative" title={positionsError} /> : null}
      {unplacedNames.length > 0 && (
        <Text variant="captionMedium" color="warning" align="center">
          Add a place for {joinWithAnd(unplacedNames)} to sign.
        </Text>
      )}
      <Row>
        <Button variant="secondary" label="Back" onPress={() => setStep('signers')} />
        <SubmitButton
          form={form}
          fill
          label={hasLinkSigners ? 'Send for signing' : 'Start signing'}
          disabled={unplacedNames.length > 0}
        />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} scrolls={false}>
      <PositionEditor
        pageCount={file.pageCount}
        getPagePath={(pageNumber) =>
          `/signature-subject/pages/${pageNumber}?${buildVersionQuery(reference, file.id)}`
        }
        signers={signers}
        fixedPositions={subject.positions}
        addedPositions={addedPositions}
        onChange={(positions) => form.setValue('addedPositions', positions, { shouldDirty: true })}
      />
    </Screen>
  );
}
