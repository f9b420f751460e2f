import type { NotificationServices } from '@/device';

import { showDialog } from './dialogs';

const POLL_INTERVAL_MS = 1000;

const tapListeners = new Set<(linkPath: string) => void>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

function getPermission() {
  return Promise.resolve(
    localStorage.getItem('preview.notificationPermission') === 'denied'
      ? ('denied' as const)
      : ('granted' as const),
  );
}

/** Shows each scheduled notification as a dialog when its time comes, while the page is open. */
export const browserNotificationServices: NotificationServices = {
  getPermission,
  requestPermission: getPermission,
  replaceScheduled(notifications) {
    const pendingNotifications = new Set(notifications);
    clearInterval(pollTimer);
    pollTimer = setInterval(() => {
      for (const notification of pendingNotifications) {
        if (notification.fireAt > new Date()) continue;
        pendingNotifications.delete(notification);
        const { title, body, linkPath } = notification;
        void showDialog({ title, message: body, confirmLabel: 'Open', cancelLabel: 'Dismiss' }).then(
          (isOpened) => {
            if (isOpened) tapListeners.forEach((listener) => listener(linkPath));
          },
        );
      }
    }, POLL_INTERVAL_MS);
    return Promise.resolve();
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
  defineBackgroundRefresh: () => undefined,
};
