import { useMutation, useQueryClient } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';

import { voidSignatureRequest } from '@/api/generated/api';
import type { SignatureRequest, SigningState } from '@/api/generated/api.schemas';
import {
  Banner,
  Button,
  Card,
  Column,
  confirmAction,
  QueryBoundary,
  Row,
  RowsSkeleton,
  showError,
  showSuccess,
  Tag,
  Text,
} from '@/components/ui';
import { FileUploadSheet, openFile } from '@/features/files';
import { formatInstant } from '@/lib/dates';
import { joinWithAnd } from '@/lib/text';

import { useRefetchOnCompletion, useSigningStateQuery } from '../hooks/signatureQueries';
import { buildVersionQuery, openSignatureRequestForm, type SubjectReference } from '../navigation';
import { getRequestTag, SIGNATURE_ERROR_MESSAGES } from '../signatureTexts';
import { SignerList } from './SignerList';

interface SignatureCardProps extends SubjectReference {
  /** Replaces the card's own upload, for a record whose signed copy needs a confirmation. */
  onUploadPress?: () => void;
}

/** Everything about signing one record: starting, who has signed, reminders and the signed copy. */
export function SignatureCard({ onUploadPress, ...reference }: SignatureCardProps) {
  const query = useSigningStateQuery(reference);
  return (
    <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={2} />}>
      {(state) => <SigningStateCard reference={reference} state={state} onUploadPress={onUploadPress} />}
    </QueryBoundary>
  );
}

interface SigningStateCardProps extends Pick<SignatureCardProps, 'onUploadPress'> {
  reference: SubjectReference;
  state: SigningState;
}

function SigningStateCard({ reference, state, onUploadPress }: SigningStateCardProps) {
  const queryClient = useQueryClient();
  const [isUploading, setIsUploading] = useState(false);
  const { subject } = state;
  const request = state.latestRequest?.status === 'voided' ? null : state.latestRequest;
  const file = subject.unavailableReason ? null : subject.file;
  const isOpen = request?.status === 'open';
  const canStart = request === null || request.status === 'declined';
  const tag = getRequestTag(request);
  useRefetchOnCompletion(request?.status === 'completed');

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="subheading" role="heading">
          Signatures
        </Text>
        {tag && <Tag {...tag} />}
      </Row>
      <Text color="foregroundMuted">{describeSigningState(state, request)}</Text>
      {request && request.signers.length > 0 && (
        <SignerList request={request} canAct={isOpen && file !== null} />
      )}
      {request?.signers.map(({ id, name, declineReason }) =>
        declineReason ? <Banner key={id} title={`${name} wrote`} message={declineReason} /> : null,
      )}
      {request?.status === 'completed' && (
        <Button
          compact
          variant="secondary"
          icon={FileCheck}
          label="View signed copy"
          onPress={() =>
            openFile({
              ...request.file,
              title: `${request.title} (signed)`,
              recordPath: `/signature-requests/${request.id}`,
            })
          }
        />
      )}
      {file && (canStart || isOpen) && (
        <Column gap="xs">
          {canStart && !subject.uploadOnlyReason && (
            <Button
              compact
              icon={Signature}
              label="Get signatures"
              onPress={() => openSignatureRequestForm(reference)}
            />
          )}
          <Row wrap justify={isOpen ? 'space-between' : 'center'}>
            <Button
              variant="link"
              label="Upload a signed copy"
              onPress={onUploadPress ?? (() => setIsUploading(true))}
            />
            {isOpen && <CancelRequestButton requestId={request.id} />}
          </Row>
        </Column>
      )}
      {file && isUploading && (
        <FileUploadSheet
          title="Upload a signed copy"
          buildTarget={() => ({
            path: `/signature-subject/signed-copy?${buildVersionQuery(reference, file.id)}`,
          })}
          errorMessages={SIGNATURE_ERROR_MESSAGES}
          onUploaded={() => {
            showSuccess('Signed copy saved');
            return queryClient.invalidateQueries();
          }}
          onClose={() => setIsUploading(false)}
        />
      )}
    </Card>
  );
}

function describeSigningState({ subject }: SigningState, request: SignatureRequest | null): string {
  if (request?.completedAt) {
    const time = formatInstant(request.completedAt, request.timezone);
    return request.isSignedElsewhere ? `A signed copy was uploaded ${time}.` : 'Everyone has signed.';
  }
  if (request?.status === 'finalizing') return 'Everyone has signed. The signed copy is being prepared.';
  if (subject.unavailableReason) return subject.unavailableReason;
  if (request?.status === 'declined') return 'Signing has stopped. Settle the concern, then ask again.';
  if (request) {
    const pendingSigners = request.signers.filter((signer) => signer.status === 'pending');
    return `Waiting for ${joinWithAnd(pendingSigners.map((signer) => signer.name))}.`;
  }
  if (!subject.file) return 'Signing can start once the PDF is ready.';
  return (
    subject.uploadOnlyReason ?? 'Not signed yet. Sign in person on this phone, or email each person a link.'
  );
}

function CancelRequestButton({ requestId }: { requestId: string }) {
  const queryClient = useQueryClient();
  const voiding = useMutation({
    mutationFn: () => voidSignatureRequest(requestId),
    onSuccess: () => showSuccess('Signing cancelled'),
    onError: (error) => showError(error, SIGNATURE_ERROR_MESSAGES),
    onSettled: () => queryClient.invalidateQueries(),
  });

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: 'Cancel signing?',
      message: 'Emailed links stop working, and anyone who has signed would need to sign again.',
      confirmLabel: 'Cancel signing',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    });
    if (isConfirmed) voiding.mutate();
  }

  return (
    <Button
      variant="link"
      label="Cancel signing"
      isLoading={voiding.isPending}
      onPress={confirmCancellation}
    />
  );
}
