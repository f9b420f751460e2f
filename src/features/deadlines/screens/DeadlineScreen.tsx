import { router, useLocalSearchParams } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { getErrorCode } from '@/api/errors';
import type { Deadline } from '@/api/generated/api.schemas';
import {
  Button,
  confirmAction,
  DetailSkeleton,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  navigateBack,
  QueryBoundary,
  Screen,
  showError,
  StackHeader,
} from '@/components/ui';
import { SyncFailureNotice } from '@/features/sync';
import { formatDate } from '@/lib/dates';

import { addToCalendar } from '../addToCalendar';
import { DeadlineSummary } from '../components/DeadlineSummary';
import { DocumentReceiptSheet } from '../components/DocumentReceiptSheet';
import { EditDeadlineSheet } from '../components/EditDeadlineSheet';
import { describeReminder, isOpenDeadline } from '../deadlineText';
import { useDeadline } from '../hooks/deadlineQueries';
import { useDeadlineMutations } from '../hooks/useDeadlineMutations';

type SheetName = 'edit' | 'receipt';

export function DeadlineScreen() {
  const { deadlineId } = useLocalSearchParams<{ deadlineId: string }>();
  const query = useDeadline(deadlineId);
  const { setDeadlineDone } = useDeadlineMutations();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isDeleted = getErrorCode(query.error) === 'not_found';
  const editable = isDeleted || query.data?.cancelled ? undefined : query.data;

  return (
    <Screen
      header={
        <StackHeader
          title="Deadline"
          action={
            editable && (
              <IconButton icon={Pencil} label="Edit deadline" onPress={() => setOpenSheet('edit')} />
            )
          }
        />
      }
      footer={
        editable &&
        (editable.done ? (
          <Button variant="secondary" label="Reopen" onPress={() => setDeadlineDone(editable, false)} />
        ) : (
          <Button icon={Check} label="Mark done" onPress={() => setDeadlineDone(editable, true)} />
        ))
      }
      onRefresh={query.refetch}
      offlineMessage="Changes will sync when you reconnect."
    >
      <QueryBoundary
        query={query}
        skeleton={<DetailSkeleton />}
        errorMessages={{ not_found: 'This deadline was deleted.' }}
      >
        {(deadline) => (
          <>
            <DeadlineSummary deadline={deadline} />
            <SyncFailureNotice recordId={deadline.id} />
            <DeadlineActions deadline={deadline} onOpenSheet={setOpenSheet} />
            {openSheet === 'edit' && <EditDeadlineSheet deadline={deadline} onClose={closeSheet} />}
            {openSheet === 'receipt' && <DocumentReceiptSheet deadline={deadline} onClose={closeSheet} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function DeadlineActions({
  deadline,
  onOpenSheet,
}: {
  deadline: Deadline;
  onOpenSheet: (name: SheetName) => void;
}) {
  const { deleteDeadline } = useDeadlineMutations();
  const { dueAt, transactionId, documentReceivedOn } = deadline;
  const isOpen = isOpenDeadline(deadline);

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete “${deadline.title}”?`,
      message: 'Its reminder is removed too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    await deleteDeadline(deadline);
  }

  return (
    <>
      <ListGroup>
        {isOpen && deadline.anchor === 'document' && (
          <ListRow
            title={
              documentReceivedOn
                ? `Received ${formatDate(documentReceivedOn, 'weekdayShort')}`
                : 'Mark as received'
            }
            subtitle={`The period starts with the ${deadline.documentName ?? 'document'}`}
            leading={<IconTile icon={FileCheck} />}
            onPress={() => onOpenSheet('receipt')}
          />
        )}
        <ListRow
          title={deadline.address}
          subtitle="Open the transaction"
          leading={<IconTile icon={House} />}
          onPress={() => router.dismissTo(`/transactions/${transactionId}`)}
        />
        {isOpen && dueAt && (
          <ListRow
            title="Reminder"
            subtitle={`${describeReminder(deadline.remindDaysBefore)}, at 9:00 AM office time`}
            leading={<IconTile icon={AlarmClock} />}
            onPress={() => onOpenSheet('edit')}
          />
        )}
        {isOpen && dueAt && (
          <ListRow
            title="Add to calendar"
            leading={<IconTile icon={CalendarPlus} />}
            onPress={() => addToCalendar(deadline, dueAt).catch(showError)}
          />
        )}
        {isOpen && deadline.deadlineType === 'closing' && (
          <ListRow
            title="Move dates"
            subtitle="Deadlines that count from closing move with it"
            leading={<IconTile icon={CalendarSync} />}
            onPress={() => router.push(`/transactions/${transactionId}/move-dates`)}
          />
        )}
      </ListGroup>
      {deadline.deadlineType !== 'closing' && (
        <Button variant="destructive" compact label="Delete deadline" onPress={confirmDelete} />
      )}
    </>
  );
}
