import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { OfferDetail } from '@/api/generated/api.schemas';
import { ActionSheet } from '@/components/ui';

import { useOfferActions } from '../hooks/useOfferActions';
import { openWriter, startOffer } from '../navigation';
import { findUnsentVersion, findVersion } from '../offerVersions';
import { SendOfferSheet } from './SendOfferSheet';

export type OfferSheetName = 'menu' | 'answer' | 'send';

interface OfferActionSheetsProps {
  offer: OfferDetail;
  sheetName: OfferSheetName | null;
  onChange: (sheetName: OfferSheetName | null) => void;
}

const WITHDRAWABLE_STATUSES: OfferDetail['status'][] = ['generated', 'sent', 'countered'];

/** Stays mounted while no sheet is open, so that an action outlives the sheet that started it. */
export function OfferActionSheets({ offer, sheetName, onChange }: OfferActionSheetsProps) {
  const actions = useOfferActions();
  const closeSheet = () => onChange(null);
  const sendableVersion = offer.isEditable ? findVersion(offer, offer.sendableVersionId) : undefined;
  const unsentVersion = sendableVersion && findUnsentVersion(offer);

  if (sheetName === 'send' && sendableVersion) {
    return <SendOfferSheet offer={offer} version={sendableVersion} onClose={closeSheet} />;
  }
  if (sheetName === 'answer') {
    return (
      <ActionSheet
        key="answer"
        title="What was the answer?"
        onClose={closeSheet}
        actions={[
          {
            label: 'Accepted',
            description: 'Both sides have signed',
            icon: CircleCheck,
            onPress: () => router.push(`/offers/${offer.id}/accept`),
          },
          {
            label: 'Countered',
            description: 'The seller sent different terms',
            icon: ArrowLeftRight,
            onPress: () => router.push(`/offers/${offer.id}/counter`),
          },
          {
            label: 'Rejected',
            description: 'The seller said no',
            icon: CircleX,
            onPress: () => actions.recordRejection(offer),
          },
        ]}
      />
    );
  }
  if (sheetName !== 'menu') return null;
  return (
    <ActionSheet
      key="menu"
      title="This offer"
      onClose={closeSheet}
      actions={[
        offer.isEditable && { label: 'Edit the terms', icon: Pencil, onPress: () => openWriter(offer.id) },
        !!sendableVersion &&
          !unsentVersion && { label: 'Send again', icon: Send, onPress: () => onChange('send') },
        !!unsentVersion && {
          label: 'Mark as sent',
          description: 'You delivered it some other way',
          icon: CheckCheck,
          onPress: () => actions.markVersionSent(unsentVersion.id),
        },
        offer.acceptableVersionIds.length > 0 && {
          label: 'Record an answer',
          icon: ArrowLeftRight,
          onPress: () => onChange('answer'),
        },
        {
          label: 'Same terms, another home',
          icon: CopyPlus,
          onPress: () => startOffer({ sourceOfferId: offer.id }),
        },
        offer.status === 'accepted' && {
          label: 'Contract and amendments',
          icon: FilePenLine,
          onPress: () => router.push(`/transactions/${offer.transactionId}?tab=contract`),
        },
        offer.transactionId !== null && {
          label: 'Open the transaction',
          icon: House,
          onPress: () => router.push(`/transactions/${offer.transactionId}`),
        },
        !offer.isDeletable &&
          WITHDRAWABLE_STATUSES.includes(offer.status) && {
            label: offer.status === 'countered' ? 'Decline and withdraw' : 'Withdraw',
            icon: Undo2,
            isDestructive: true,
            onPress: () => actions.withdrawOffer(offer),
          },
        offer.isDeletable && {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => actions.deleteDraft(offer),
        },
      ]}
    />
  );
}
