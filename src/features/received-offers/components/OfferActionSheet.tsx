import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';

import { deleteReceivedOffer, setReceivedOfferStatus } from '@/api/generated/api';
import type { OfferDecisionInputStatus, ReceivedOfferDetail } from '@/api/generated/api.schemas';
import {
  ActionSheet,
  confirmAction,
  type IconComponent,
  navigateBack,
  showError,
  showSuccess,
} from '@/components/ui';

import { RECEIVED_OFFER_ERROR_MESSAGES } from '../errorMessages';

interface Decision {
  status: OfferDecisionInputStatus;
  label: string;
  confirmation: string;
  icon: IconComponent;
}

const DECISIONS: Decision[] = [
  { status: 'pending', label: 'Reopen', confirmation: 'Offer reopened', icon: RotateCcw },
  { status: 'backup', label: 'Keep as a backup', confirmation: 'Kept as a backup', icon: Bookmark },
  { status: 'rejected', label: 'Mark rejected', confirmation: 'Marked rejected', icon: Ban },
  { status: 'withdrawn', label: 'Mark withdrawn', confirmation: 'Marked withdrawn', icon: Undo },
];

interface OfferActionSheetProps {
  transactionId: string;
  offer: ReceivedOfferDetail;
  onClose: () => void;
}

export function OfferActionSheet({ transactionId, offer, onClose }: OfferActionSheetProps) {
  const queryClient = useQueryClient();
  const currentDecision = DECISIONS.find(({ status }) => status === offer.status);
  const reportError = (error: unknown) => showError(error, RECEIVED_OFFER_ERROR_MESSAGES);

  async function saveDecision({ status, confirmation }: Decision, undoDecision?: Decision) {
    await setReceivedOfferStatus(offer.id, { status });
    await queryClient.invalidateQueries();
    showSuccess(confirmation, {
      onUndo: undoDecision && (() => saveDecision(undoDecision).catch(reportError)),
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this offer?',
      message: 'Its PDF stays in Documents.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReceivedOffer(offer.id);
    showSuccess('Offer deleted');
    navigateBack();
    await queryClient.invalidateQueries();
  }

  return (
    <ActionSheet
      title={offer.buyerLabel}
      onClose={onClose}
      actions={[
        {
          label: 'Edit terms',
          description: 'To fix a mistake or record a signed counter',
          icon: Pencil,
          onPress: () => router.push(`/transactions/${transactionId}/received-offers/${offer.id}/edit`),
        },
        ...DECISIONS.filter((decision) => decision !== currentDecision).map((decision) => ({
          label: decision.label,
          icon: decision.icon,
          onPress: () => saveDecision(decision, currentDecision).catch(reportError),
        })),
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion().catch(reportError),
        },
      ]}
    />
  );
}
