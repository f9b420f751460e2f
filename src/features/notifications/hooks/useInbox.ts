import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getUnreadNotificationCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/api/generated/api';
import { useSocketInvalidation } from '@/api/socket';
import { usePagedQuery } from '@/api/usePagedQuery';

const inboxKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
} as const;

export function useInboxQuery() {
  return usePagedQuery(inboxKeys.list, (cursor) => listNotifications({ cursor }));
}

/** Also keeps the inbox current while the calling component is mounted. */
export function useUnreadCount(): number {
  useSocketInvalidation('notification:created', inboxKeys.all);
  useSocketInvalidation('notification:read', inboxKeys.all);
  const { data } = useQuery({ queryKey: inboxKeys.unreadCount, queryFn: () => getUnreadNotificationCount() });
  return data?.unreadCount ?? 0;
}

/** Marks the notification with the given ID as read, or every one for `null`. */
export function useMarkReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId: string | null) =>
      notificationId === null ? markAllNotificationsRead() : markNotificationRead(notificationId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: inboxKeys.all }),
  });
}
