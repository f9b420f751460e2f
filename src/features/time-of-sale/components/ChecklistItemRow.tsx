import { useMutation } from '@tanstack/react-query';

import { updateTimeOfSaleItem } from '@/api/generated/api';
import type { ChecklistItem, ChecklistItemStatus } from '@/api/generated/api.schemas';
import { Checkbox, ListRow, showError, Tag, type TagProps } from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';

import { describeItem } from '../checklist';

const STATUS_MESSAGES: Record<ChecklistItemStatus, string> = {
  open: 'Reopened',
  done: 'Marked done',
  waived: 'Waived',
};

function getTag(item: ChecklistItem): TagProps | null {
  if (item.status === 'waived') return { label: 'Waived' };
  if (item.expiresBeforeClosing) return { label: 'Expires too soon', tone: 'negative' };
  if (item.status === 'done') return null;
  return item.required ? { label: 'Required', tone: 'warning' } : { label: 'Optional' };
}

interface ChecklistItemRowProps {
  item: ChecklistItem;
  onEdit: (item: ChecklistItem) => void;
}

export function ChecklistItemRow({ item, onEdit }: ChecklistItemRowProps) {
  const saveChange = useSaveChange();
  const saveStatus = (status: ChecklistItemStatus, onUndo?: () => unknown) =>
    saveChange(updateTimeOfSaleItem(item.id, { status }), STATUS_MESSAGES[status], onUndo).catch(showError);
  const statusChange = useMutation({
    mutationFn: (status: ChecklistItemStatus) => saveStatus(status, () => saveStatus(item.status)),
  });
  const status = statusChange.isPending ? statusChange.variables : item.status;
  const tag = getTag(item);

  function changeDone(isDone: boolean) {
    const needsIssueDate = isDone && item.validDayCount !== null && item.issuedOn === null;
    if (needsIssueDate) onEdit({ ...item, status: 'done' });
    else statusChange.mutate(isDone ? 'done' : 'open');
  }

  return (
    <ListRow
      title={item.label}
      titleColor={status === 'open' ? undefined : 'foregroundMuted'}
      subtitle={describeItem(item)}
      leadingAction={
        <Checkbox
          label={item.label}
          value={status === 'done'}
          disabled={statusChange.isPending}
          onChange={changeDone}
        />
      }
      trailing={tag && <Tag {...tag} />}
      onPress={() => onEdit(item)}
    />
  );
}
