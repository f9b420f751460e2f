import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { BuyerAgreement } from '@/api/generated/api.schemas';
import {
  ActionSheet,
  confirmAction,
  IconButton,
  navigateBack,
  showError,
  showSuccess,
} from '@/components/ui';

import { AGREEMENT_ERROR_MESSAGES } from '../agreementDisplay';
import {
  useCancelBuyerAgreementMutation,
  useDeleteBuyerAgreementMutation,
} from '../hooks/useBuyerAgreements';

export function AgreementMenu({ agreement }: { agreement: BuyerAgreement }) {
  const [isOpen, setIsOpen] = useState(false);
  const cancelMutation = useCancelBuyerAgreementMutation(agreement.id);
  const deleteMutation = useDeleteBuyerAgreementMutation(agreement.id);
  const isSigned = agreement.signedAt !== null;

  async function endAgreement() {
    const isConfirmed = await confirmAction({
      title: 'End this agreement?',
      message: 'Do this once you and the buyers have agreed to it in writing. The signed copy stays on file.',
      confirmLabel: 'End agreement',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelMutation.mutate(undefined, {
      onSuccess: () => showSuccess('Agreement ended'),
      onError: (error) => showError(error),
    });
  }

  async function deleteAgreement() {
    const isConfirmed = await confirmAction({
      title: 'Delete this agreement?',
      message: 'Any signing link that you sent stops working.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess() {
        showSuccess('Agreement deleted');
        navigateBack();
      },
      onError: (error) => showError(error, AGREEMENT_ERROR_MESSAGES),
    });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Buyer agreement"
          onClose={() => setIsOpen(false)}
          actions={[
            (agreement.status === 'signed' || agreement.status === 'unsigned') && {
              label: 'Write an offer',
              description: 'With these buyers and your compensation filled in',
              icon: FilePenLine,
              onPress: () =>
                router.push({ pathname: '/offer-writer', params: { buyerAgreementId: agreement.id } }),
            },
            !isSigned && {
              label: 'Edit',
              icon: Pencil,
              onPress: () => router.push(`/buyer-agreements/${agreement.id}/edit`),
            },
            isSigned && {
              label: 'Renew',
              description: 'A new agreement with the same terms',
              icon: RefreshCw,
              onPress: () => router.push(`/buyer-agreements/${agreement.id}/renew`),
            },
            agreement.status === 'signed' && {
              label: 'End early',
              icon: CircleStop,
              isDestructive: true,
              onPress: endAgreement,
            },
            !isSigned && { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteAgreement },
          ]}
        />
      )}
    </>
  );
}
