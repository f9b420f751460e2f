import { randomUUID } from 'expo-crypto';

import type { Deadline, DeadlineChangesInput, DeadlineInput } from '@/api/generated/api.schemas';
import { showError, showFailure, showSuccess } from '@/components/ui';
import { formatDate, formatTime, getCalendarDate } from '@/lib/dates';
import { capitalize, joinWithAnd } from '@/lib/text';
import type { SubmitOutcome } from '@/offline/mutationQueue';
import type { MutationInput } from '@/offline/queuedMutation';
import { useMutationQueue } from '@/offline/useMutationQueue';

import { describeReminder } from '../deadlineText';
import { DEADLINE_QUERY_KEY_ROOTS, type DeadlineTransaction } from './deadlineQueries';

export type DeadlineChanges = Omit<DeadlineChangesInput, 'updatedAt'>;
export type DeadlineValues = Required<Omit<DeadlineInput, 'id'>>;

function formatDueAt(dueAt: string, timezone: string): string {
  return `${formatDate(getCalendarDate(dueAt, timezone), 'weekdayShort')} at ${formatTime(dueAt, timezone)}`;
}

function describeChanges(changes: DeadlineChanges, timezone: string): string {
  const { title, dueAt, done, remindDaysBefore, documentReceivedOn } = changes;
  const phrases = [
    title !== undefined && `rename to “${title}”`,
    dueAt !== undefined && `move to ${formatDueAt(dueAt, timezone)}`,
    done !== undefined && (done ? 'mark done' : 'reopen'),
    remindDaysBefore !== undefined && `remind ${describeReminder(remindDaysBefore).toLowerCase()}`,
    documentReceivedOn !== undefined &&
      (documentReceivedOn ? `mark received on ${formatDate(documentReceivedOn)}` : 'mark not received'),
  ];
  return capitalize(joinWithAnd(phrases.filter((phrase) => phrase !== false)));
}

function buildUpdate(deadline: Deadline, changes: DeadlineChanges): MutationInput {
  return {
    recordType: 'deadline',
    recordId: deadline.id,
    parentId: deadline.transactionId,
    operation: 'update',
    path: `/deadlines/${deadline.id}`,
    values: changes,
    baseUpdatedAt: deadline.updatedAt || null,
    title: deadline.title,
    summary: describeChanges(changes, deadline.timezone),
    queryKeyRoots: DEADLINE_QUERY_KEY_ROOTS,
  };
}

function showOutcome(outcome: SubmitOutcome, syncedMessage: string): void {
  if (outcome === 'conflict') showFailure('This deadline was changed on another device.');
  else showSuccess(outcome === 'synced' ? syncedMessage : 'Saved on this phone. It will sync.');
}

/** Every write goes through the offline queue. Saving a form rejects if the server refuses it at once. */
export function useDeadlineMutations() {
  const queue = useMutationQueue();

  async function createDeadline(
    { id: transactionId, address, timezone }: DeadlineTransaction,
    values: DeadlineValues,
  ) {
    const id = randomUUID();
    const outcome = await queue.submit({
      recordType: 'deadline',
      recordId: id,
      parentId: transactionId,
      operation: 'create',
      path: `/transactions/${transactionId}/deadlines`,
      values: { id, ...values },
      displayValues: { transactionId, address, timezone },
      baseUpdatedAt: null,
      title: values.title,
      summary: `Add to ${address}, due ${formatDueAt(values.dueAt, timezone)}`,
      queryKeyRoots: DEADLINE_QUERY_KEY_ROOTS,
    });
    showOutcome(outcome, 'Deadline added');
  }

  async function updateDeadline(deadline: Deadline, changes: DeadlineChanges) {
    showOutcome(await queue.submit(buildUpdate(deadline, changes)), 'Deadline saved');
  }

  async function setDeadlineDone(deadline: Deadline, done: boolean) {
    const undo = () => queue.enqueue(buildUpdate(deadline, { done: !done })).catch(showError);
    await queue
      .enqueue(buildUpdate(deadline, { done }))
      .then(
        () => showSuccess(`${deadline.title}: ${done ? 'done' : 'reopened'}`, { onUndo: undo }),
        showError,
      );
  }

  async function deleteDeadline(deadline: Deadline) {
    await queue
      .enqueue({ ...buildUpdate(deadline, {}), operation: 'delete', summary: 'Delete this deadline' })
      .then(() => showSuccess('Deadline deleted'), showError);
  }

  return { createDeadline, updateDeadline, setDeadlineDone, deleteDeadline };
}
