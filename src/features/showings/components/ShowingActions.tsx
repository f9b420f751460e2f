import { useState } from 'react';

import type { Showing } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui';

import { useShowingCancellation } from '../hooks/showingMutations';
import { hasStarted } from '../showingText';
import { CompletionSheet } from './CompletionSheet';
import { ReplyButtons } from './ReplyButtons';

export function ShowingActions({ showing, now }: { showing: Showing; now: string }) {
  const [isCompleting, setIsCompleting] = useState(false);
  const { cancel, isCancelling } = useShowingCancellation(showing);
  if (showing.role === 'invitee') return <ReplyButtons showingId={showing.id} />;
  const isAssignee = showing.role === 'assignee';
  return (
    <>
      {isAssignee && hasStarted(showing, now) && (
        <Button label="Complete with feedback" onPress={() => setIsCompleting(true)} />
      )}
      <Button
        variant="destructive"
        label={isAssignee ? 'I can’t make it' : 'Cancel request'}
        isLoading={isCancelling}
        onPress={cancel}
      />
      {isCompleting && <CompletionSheet showing={showing} onClose={() => setIsCompleting(false)} />}
    </>
  );
}
