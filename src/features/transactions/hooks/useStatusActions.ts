import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { changeTransactionStatus, deleteTransaction } from '@/api/generated/api';
import type { TransactionOverview, TransactionOverviewStatus } from '@/api/generated/api.schemas';
import { confirmAction, showError, showSuccess } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import type { Confirmation } from '@/device';

import { STATUS_ERROR_MESSAGES } from '../labels';

/** The status changes that need a confirmation and no form. */
export function useStatusActions({ id, address, acceptedOn, requiresRetention }: TransactionOverview) {
  const queryClient = useQueryClient();
  const saveChange = useSaveChange();

  async function changeStatus(
    status: TransactionOverviewStatus,
    message: string,
    confirmation: Confirmation,
  ) {
    if (!(await confirmAction(confirmation))) return;
    await saveChange(changeTransactionStatus(id, { status }), message).catch((error) =>
      showError(error, STATUS_ERROR_MESSAGES),
    );
  }

  const returnToActive = () =>
    changeStatus('listing', 'Returned to active', {
      title: 'Return to active?',
      message: acceptedOn ? 'This ends the contract. Its dates, price and deadlines are cleared.' : undefined,
      confirmLabel: 'Return to active',
      isDestructive: acceptedOn !== null,
    });

  const cancel = () =>
    changeStatus('cancelled', 'Transaction cancelled', {
      title: `Cancel ${address}?`,
      message: 'Its contract deadlines, reminders and unsent messages stop. Documents and contacts stay.',
      confirmLabel: 'Cancel transaction',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });

  const reopen = () =>
    changeStatus('under_contract', 'Transaction reopened', {
      title: 'Reopen this transaction?',
      message: 'It goes back under contract. Deadlines stay marked done.',
      confirmLabel: 'Reopen',
    });

  async function remove() {
    const isConfirmed = await confirmAction({
      title: `Delete ${address}?`,
      message: requiresRetention
        ? 'It has sent or signed records that your brokerage must keep, so it will be archived. An admin can restore it.'
        : 'Its deadlines, contacts and documents are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteTransaction(id);
    } catch (error) {
      return showError(error);
    }
    router.dismissTo('/transactions');
    showSuccess(requiresRetention ? 'Transaction archived' : 'Transaction deleted');
    await queryClient.invalidateQueries();
  }

  return { returnToActive, cancel, reopen, remove };
}
