import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import type { NotificationServices } from '../types';

const CHANNEL_ID = 'reminders';
const BACKGROUND_TASK_NAME = 'refresh-reminders';
const BACKGROUND_INTERVAL_MINUTES = 60;

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const expoNotificationServices: NotificationServices = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async replaceScheduled(notifications) {
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, fireAt, linkPath } of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { linkPath } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      const linkPath = response?.notification.request.content.data?.linkPath;
      if (typeof linkPath !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(linkPath);
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  defineBackgroundRefresh(refresh) {
    TaskManager.defineTask(BACKGROUND_TASK_NAME, () =>
      refresh().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
    void BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_INTERVAL_MINUTES,
    });
  },
};
