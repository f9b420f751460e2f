import { test } from '@playwright/test';

import { captureScreen, createBrokerage, getVisibleText, openApp } from '../support';

test('office', async ({ page }) => {
  const { admin } = await createBrokerage({ sampleData: true });
  await openApp(page, admin, '/office');
  await getVisibleText(page, 'Admin settings').waitFor();
  await captureScreen(page, 'office/admin');
});
