import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { signInPerson } from '@/api/generated/api';
import type { SignatureRequest, Signer } from '@/api/generated/api.schemas';
import { FormError, SubmitButton, SwitchField, useDiscardGuard, useZodForm } from '@/components/form';
import { Button, Card, ProgressSegments, Row, Screen, StackHeader, SummaryCard, Text } from '@/components/ui';
import { describeFile, PageList } from '@/features/files';

import { describePages, SIGNATURE_ERROR_MESSAGES } from '../signatureTexts';
import { DeclineSheet } from './DeclineSheet';
import { convertToMark, EMPTY_MARK_DRAFT, type MarkDraft, MarkField } from './MarkField';
import { PositionBox } from './PositionBox';

const STEPS = ['Agree', 'Read', 'Sign'] as const;
const OFFLINE_MESSAGE = 'Signing needs a connection.';

const markSchema = z.custom<MarkDraft>().transform(convertToMark);
const signatureFormSchema = z.object({
  hasConsented: z.boolean(),
  signature: markSchema,
  initials: markSchema,
});

interface SigningStepsProps {
  request: SignatureRequest;
  signer: Signer;
  onAnswered: (request: SignatureRequest) => void;
}

/** What the signer goes through while holding the agent's phone. */
export function SigningSteps({ request, signer, onAnswered }: SigningStepsProps) {
  const [step, setStep] = useState<(typeof STEPS)[number]>('Agree');
  const [isDeclining, setIsDeclining] = useState(false);
  const needsSignature = signer.positions.some(({ kind }) => kind === 'signature');
  const needsInitials = signer.positions.some(({ kind }) => kind === 'initials');
  const form = useZodForm({
    schema: signatureFormSchema,
    defaultValues: { hasConsented: false, signature: EMPTY_MARK_DRAFT, initials: EMPTY_MARK_DRAFT },
    errorMessages: SIGNATURE_ERROR_MESSAGES,
    async onSubmit({ hasConsented, signature, initials }) {
      const marks = {
        signature: needsSignature ? signature : null,
        initials: needsInitials ? initials : null,
      };
      onAnswered(await signInPerson(signer.id, { hasConsented, ...marks }));
    },
  });
  const { control } = form;
  useDiscardGuard(control);
  const hasConsented = useWatch({ control, name: 'hasConsented' });

  const header = (
    <>
      <StackHeader
        backStyle="close"
        title={signer.name}
        subtitle={`Step ${STEPS.indexOf(step) + 1} of ${STEPS.length} · ${step}`}
        action={<Button variant="link" label="Decline" onPress={() => setIsDeclining(true)} />}
      />
      <ProgressSegments label="Steps" completedCount={STEPS.indexOf(step) + 1} totalCount={STEPS.length} />
      {isDeclining && (
        <DeclineSheet signerId={signer.id} onDeclined={onAnswered} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );

  if (step === 'Agree') {
    return (
      <Screen
        header={header}
        offlineMessage={OFFLINE_MESSAGE}
        footer={
          <Button label="Next: read the document" disabled={!hasConsented} onPress={() => setStep('Read')} />
        }
      >
        <SummaryCard label={`Hand the phone to ${signer.name}`} sentence={request.title}>
          <Text color="foregroundMuted">
            {describeFile(request.file)} to read. You’ll sign on {describePages(signer.positions)}, in the
            blue boxes.
          </Text>
        </SummaryCard>
        <Card>
          <SwitchField control={control} name="hasConsented" label={request.consentStatement} />
          <Text variant="caption">{request.consentDetails}</Text>
        </Card>
      </Screen>
    );
  }

  if (step === 'Read') {
    return (
      <Screen
        header={header}
        scrolls={false}
        footer={<Button label="Next: sign" onPress={() => setStep('Sign')} />}
      >
        <PageList
          pageCount={request.file.pageCount}
          getPagePath={(pageNumber) =>
            `/signature-requests/${request.id}/pages/${pageNumber}?version=${request.file.id}`
          }
          renderOverlay={(pageNumber, pageSize) =>
            signer.positions
              .filter((position) => position.pageNumber === pageNumber)
              .map((position, index) => (
                <PositionBox
                  key={index}
                  position={position}
                  pageSize={pageSize}
                  signerName={signer.name}
                  isHighlighted
                />
              ))
          }
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <FormError form={form} />
      <Row>
        <Button variant="secondary" label="Back" onPress={() => setStep('Read')} />
        <SubmitButton form={form} fill label="Sign document" />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} offlineMessage={OFFLINE_MESSAGE}>
      {needsSignature && (
        <MarkField control={control} name="signature" kind="signature" label="Your signature" />
      )}
      {needsInitials && <MarkField control={control} name="initials" kind="initials" label="Your initials" />}
      <Text variant="caption">This goes in every place that was marked for you.</Text>
    </Screen>
  );
}
