import { useState } from 'react';

import type { Deadline } from '@/api/generated/api.schemas';

import { DeadlineSheet } from './DeadlineSheet';
import {
  type DeadlineChanges,
  type DeadlineValues,
  useDeadlineMutations,
} from '../hooks/useDeadlineMutations';

function getDueHint({ deadlineType, anchor, manuallyEdited }: Deadline): string | undefined {
  if (deadlineType === 'closing') return 'Change the time here. To change the day, use Move dates.';
  return anchor && !manuallyEdited ? 'A day you choose stays put when the contract’s dates move.' : undefined;
}

function listChanges(
  deadline: Deadline,
  { title, dueAt, remindDaysBefore }: DeadlineValues,
): DeadlineChanges {
  return {
    ...(title !== deadline.title && { title }),
    ...(Date.parse(dueAt) !== Date.parse(deadline.dueAt ?? '') && { dueAt }),
    ...(remindDaysBefore !== deadline.remindDaysBefore && { remindDaysBefore }),
  };
}

export function EditDeadlineSheet({ deadline, onClose }: { deadline: Deadline; onClose: () => void }) {
  // The edit is based on the version that the form opened with, even if a newer one arrives meanwhile.
  const [baseDeadline] = useState(deadline);
  const { updateDeadline } = useDeadlineMutations();
  const { title, dueAt, remindDaysBefore, timezone } = baseDeadline;

  async function saveChanges(values: DeadlineValues) {
    const changes = listChanges(baseDeadline, values);
    if (Object.keys(changes).length > 0) await updateDeadline(baseDeadline, changes);
  }

  return (
    <DeadlineSheet
      title="Edit deadline"
      timezone={timezone}
      defaultValues={{ title, dueAt, remindDaysBefore }}
      dueHint={getDueHint(baseDeadline)}
      onSave={saveChanges}
      onClose={onClose}
    />
  );
}
