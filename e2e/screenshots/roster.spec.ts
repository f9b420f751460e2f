import { test } from '@playwright/test';

import { callApi, captureScreen, createBrokerage, getButton, getVisibleText, openApp } from '../support';

test('roster', async ({ page }) => {
  const { agent, admin } = await createBrokerage({ sampleData: true });
  await callApi(admin, 'PATCH', '/admin/features', { emergencyContacts: true });
  await openApp(page, agent, '/roster');
  await getButton(page, 'Referrals').click();
  await getVisibleText(page, 'June Takahashi').waitFor();
  await captureScreen(page, 'roster/referrals');
  await getButton(page, 'Go back').click();
  await captureScreen(page, 'roster/list');
  await getButton(page, /Linh Nguyễn/).click();
  await getVisibleText(page, 'Emergency contact').waitFor();
  await captureScreen(page, 'roster/profile');
  await page.setViewportSize({ width: 320, height: 700 });
  await captureScreen(page, 'roster/profile-narrow');
  await getButton(page, 'Refer a client').click();
  await captureScreen(page, 'roster/refer');
});
