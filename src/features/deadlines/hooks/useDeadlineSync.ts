import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useSocketInvalidation } from '@/api/socket';
import { showFailure } from '@/components/ui';
import { getDevice } from '@/device';
import { createSerialRunner } from '@/lib/serialRunner';
import { useQueueSelector } from '@/offline/useMutationQueue';

import {
  notificationPermissionQueryOptions,
  omitOutdatedReminders,
  remindersQueryOptions,
  scheduleReminders,
} from '../reminders';
import { DEADLINE_QUERY_KEY_ROOTS } from './deadlineQueries';

// Scheduling cancels and then adds, so two runs must not interleave.
const runScheduling = createSerialRunner();

/** Keeps deadlines and their local notifications current, and opens a tapped one. Call it once per login. */
export function useDeadlineSync(): void {
  const upcomingReminders = useQuery(remindersQueryOptions).data?.upcoming;
  const permission = useQuery(notificationPermissionQueryOptions).data;
  const mutations = useQueueSelector((allMutations) => allMutations);
  useSocketInvalidation('deadlines:changed', ...DEADLINE_QUERY_KEY_ROOTS.map((root) => [root]));

  useEffect(() => {
    if (!upcomingReminders || !permission) return;
    runScheduling(() => scheduleReminders(omitOutdatedReminders(upcomingReminders, mutations))).catch(() =>
      showFailure('Reminders couldn’t be set on this phone. They’ll still reach your inbox.'),
    );
  }, [upcomingReminders, mutations, permission]);

  useEffect(() => getDevice().notifications.subscribeToTaps((linkPath) => router.push(linkPath)), []);
}
