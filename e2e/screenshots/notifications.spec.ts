import { test } from '@playwright/test';

import { captureScreen, createBrokerage, getButton, getVisibleText, openApp } from '../support';

test('notifications', async ({ page }) => {
  const { agent, newAgent } = await createBrokerage({ sampleData: true });
  await openApp(page, newAgent, '/notifications');
  await getVisibleText(page, 'You’re all caught up').waitFor();
  await captureScreen(page, 'notifications/empty');

  await openApp(page, agent);
  await getButton(page, /^Notifications, \d+ unread/).click();
  await getButton(page, 'Mark all as read').waitFor();
  await captureScreen(page, 'notifications/inbox');

  await getButton(page, 'Notification settings').click();
  await getVisibleText(page, 'Offers about to expire').waitFor();
  await captureScreen(page, 'notifications/settings');
});
