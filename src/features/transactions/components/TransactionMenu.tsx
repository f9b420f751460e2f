import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { TransactionOverview } from '@/api/generated/api.schemas';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useIsOnline } from '@/offline/useIsOnline';
import { useIsUnsentRecord } from '@/offline/useMutationQueue';

import { useStatusActions } from '../hooks/useStatusActions';

interface TransactionMenuProps {
  transaction: TransactionOverview;
  onMarkClosed: () => void;
  onClose: () => void;
}

export function TransactionMenu({ transaction, onMarkClosed, onClose }: TransactionMenuProps) {
  const { id, status } = transaction;
  const isUnsent = useIsUnsentRecord(id);
  const canChangeStatus = useIsOnline() && !isUnsent;
  const { returnToActive, cancel, reopen, remove } = useStatusActions(transaction);
  const openScreen = (name: string) => () => router.push(`/transactions/${id}/${name}`);

  const editAction: SheetAction = {
    label: 'Edit details',
    description: canChangeStatus ? undefined : 'Changing the status or deleting needs a connection.',
    icon: Pencil,
    onPress: openScreen('edit'),
  };
  const onlineActions: (SheetAction | false)[] = [
    (status === 'listing' || status === 'under_contract') && {
      label: 'Request showing help',
      icon: UserPlus,
      onPress: () => router.push(`/showings/new?transactionId=${id}`),
    },
    status === 'listing' && {
      label: 'Mark under contract',
      icon: Handshake,
      onPress: openScreen('under-contract'),
    },
    status === 'under_contract' && {
      label: 'Change contract dates',
      icon: CalendarClock,
      onPress: openScreen('move-dates'),
    },
    status === 'under_contract' && { label: 'Mark closed', icon: KeyRound, onPress: onMarkClosed },
    (status === 'under_contract' || status === 'cancelled') && {
      label: 'Return to active',
      description: status === 'under_contract' ? 'If it was marked under contract by mistake' : undefined,
      icon: Undo,
      onPress: returnToActive,
    },
    status === 'closed' && { label: 'Reopen', icon: Undo, onPress: reopen },
    status === 'under_contract' && {
      label: 'Terminate the contract',
      icon: CircleX,
      isDestructive: true,
      onPress: openScreen('terminate'),
    },
    status === 'listing' && {
      label: 'Cancel transaction',
      icon: CircleX,
      isDestructive: true,
      onPress: cancel,
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: remove },
  ];

  return (
    <ActionSheet
      title={transaction.address}
      actions={canChangeStatus ? [editAction, ...onlineActions] : [editAction]}
      onClose={onClose}
    />
  );
}
