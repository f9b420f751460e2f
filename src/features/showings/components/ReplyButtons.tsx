import { Button, Row } from '@/components/ui';

import { useInvitationReply } from '../hooks/showingMutations';

interface ReplyButtonsProps {
  showingId: string;
  compact?: boolean;
  onAccepted?: () => void;
}

export function ReplyButtons({ showingId, compact, onAccepted }: ReplyButtonsProps) {
  const { accept, decline, isAccepting, isDeclining } = useInvitationReply(showingId, onAccepted);
  return (
    <Row>
      <Button
        fill
        compact={compact}
        variant="secondary"
        label="Decline"
        isLoading={isDeclining}
        disabled={isAccepting}
        onPress={decline}
      />
      <Button
        fill
        compact={compact}
        label="Accept"
        isLoading={isAccepting}
        disabled={isDeclining}
        onPress={accept}
      />
    </Row>
  );
}
