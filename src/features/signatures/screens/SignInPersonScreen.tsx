import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';

import type { SignatureRequest, Signer } from '@/api/generated/api.schemas';
import { Button, EmptyState, navigateBack, QueryFallback, Screen, StackHeader } from '@/components/ui';

import { SigningSteps } from '../components/SigningSteps';
import { useSignatureRequestQuery } from '../hooks/signatureQueries';
import { getInPersonRoute } from '../navigation';

export function SignInPersonScreen() {
  const { requestId, signerId } = useLocalSearchParams<{ requestId: string; signerId: string }>();
  const queryClient = useQueryClient();
  const query = useSignatureRequestQuery(requestId);
  const [answeredRequest, setAnsweredRequest] = useState<SignatureRequest | null>(null);
  const request = answeredRequest ?? query.data;
  const signer = request?.signers.find(({ id }) => id === signerId);

  function showAnswer(updatedRequest: SignatureRequest) {
    setAnsweredRequest(updatedRequest);
    void queryClient.invalidateQueries();
  }

  if (!request) {
    return (
      <Screen header={<StackHeader backStyle="close" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (request.status === 'open' && signer?.status === 'pending') {
    return <SigningSteps key={signer.id} request={request} signer={signer} onAnswered={showAnswer} />;
  }
  return <SigningOutcome request={request} signer={signer} />;
}

function SigningOutcome({ request, signer }: { request: SignatureRequest; signer: Signer | undefined }) {
  const nextSigner =
    request.status === 'open'
      ? request.signers.find(({ status, method }) => status === 'pending' && method === 'in_person')
      : undefined;
  const footer = (
    <>
      {nextSigner && (
        <Button
          label={`Next: ${nextSigner.name}`}
          onPress={() => router.replace(getInPersonRoute(request.id, nextSigner.id))}
        />
      )}
      <Button variant={nextSigner ? 'secondary' : 'primary'} label="Done" onPress={navigateBack} />
    </>
  );
  return (
    <Screen footer={footer}>
      {signer?.status === 'signed' ? (
        <EmptyState
          icon={CircleCheck}
          iconColor="positive"
          title="You’ve signed. Thank you."
          message={
            signer.email
              ? `Once everyone has signed, your copy goes to ${signer.email}. Hand the phone back to your agent.`
              : 'Ask your agent for your copy, and hand the phone back.'
          }
        />
      ) : (
        <EmptyState
          icon={CircleX}
          iconColor="foregroundMuted"
          title={
            signer?.status === 'declined' ? 'You declined to sign' : 'This is no longer open for signing'
          }
          message="Hand the phone back to your agent."
        />
      )}
    </Screen>
  );
}
