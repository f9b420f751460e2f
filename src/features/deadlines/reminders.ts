/** The server decides when each reminder is due; the phone only schedules that list. */
import { queryOptions } from '@tanstack/react-query';

import { listDeadlineReminders } from '@/api/generated/api';
import type { DeadlineReminder } from '@/api/generated/api.schemas';
import { restoreLogin, useLoginStore } from '@/api/login';
import { getDevice } from '@/device';
import { isFailed, isUnsent, type Mutations } from '@/offline/queuedMutation';
import { loadMutations } from '@/offline/queueStorage';

import { deadlineKeys } from './hooks/deadlineQueries';

export const remindersQueryOptions = queryOptions({
  queryKey: deadlineKeys.reminders,
  queryFn: () => listDeadlineReminders(),
});

export const notificationPermissionQueryOptions = queryOptions({
  queryKey: ['notification-permission'],
  queryFn: () => getDevice().notifications.getPermission(),
  networkMode: 'always',
  staleTime: 0,
  meta: { persist: false },
});

/** Drops the reminders of deadlines that an unsent change completes, deletes or moves to another time. */
export function omitOutdatedReminders(
  reminders: DeadlineReminder[],
  mutations: Mutations,
): DeadlineReminder[] {
  const finishedIds = new Set<string>();
  const movedIds = new Set<string>();
  for (const { recordId, operation, values } of mutations.filter(
    (item) => isUnsent(item) && !isFailed(item),
  )) {
    if (operation === 'delete' || values.done === true) finishedIds.add(recordId);
    else if (values.done === false) finishedIds.delete(recordId);
    if ('dueAt' in values) movedIds.add(recordId);
  }
  return reminders.filter(({ deadlineId }) => !finishedIds.has(deadlineId) && !movedIds.has(deadlineId));
}

export async function scheduleReminders(reminders: DeadlineReminder[]): Promise<void> {
  const { notifications } = getDevice();
  const isGranted = (await notifications.getPermission()) === 'granted';
  const futureReminders = reminders.filter(({ remindAt }) => isGranted && Date.parse(remindAt) > Date.now());
  await notifications.replaceScheduled(
    futureReminders.map(({ deadlineId, title, body, remindAt, linkPath }) => ({
      id: deadlineId,
      title,
      body,
      fireAt: new Date(remindAt),
      linkPath,
    })),
  );
}

/** Picks up deadlines from other devices while the app is closed. It runs outside React. */
export async function refreshRemindersInBackground(): Promise<void> {
  await restoreLogin();
  const userId = useLoginStore.getState().login?.userId;
  if (userId === undefined) return;
  const [{ upcoming }, mutations] = await Promise.all([listDeadlineReminders(), loadMutations(userId)]);
  const isStillSignedIn = useLoginStore.getState().login?.userId === userId;
  if (isStillSignedIn) await scheduleReminders(omitOutdatedReminders(upcoming, mutations));
}
