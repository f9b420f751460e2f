import { test } from '@playwright/test';

import {
  callApi,
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';

test('MLS connections', async ({ page }) => {
  const { admin } = await createBrokerage();
  await openApp(page, admin, '/admin/mls');
  await getButton(page, 'Connect an MLS').click();
  await getInput(page, 'Name').fill('St. Croix Valley MLS');
  await getInput(page, 'API address').fill('https://api.lakes-mls.example/odata');
  await getInput(page, 'Access token').fill('expired-token');
  await captureScreen(page, 'mls/connection-form');
  await getButton(page, 'Save').click();
  await getButton(page, 'Test connection').click();
  await getVisibleText(page, /^Tested today/).waitFor();
  await page.reload();
  await getVisibleText(page, /^Tested today/).waitFor();
  await captureScreen(page, 'mls/connection-failed');

  await getVisibleText(page, 'Nobody is linked yet').click();
  await getVisibleText(page, 'Maya Olson').waitFor();
  await captureScreen(page, 'mls/members');
  await getVisibleText(page, 'Maya Olson').click();
  await captureScreen(page, 'mls/member');

  await openApp(page, admin, '/admin/mls');
  await getVisibleText(page, 'Lakes MLS').waitFor();
  await captureScreen(page, 'mls/connections');
  await page.setViewportSize({ width: 320, height: 640 });
  await getVisibleText(page, 'Lakes MLS').click();
  await captureScreen(page, 'mls/connection-narrow');
});

test('offer settings', async ({ page }) => {
  const { admin } = await createBrokerage();
  await openApp(page, admin, '/admin/required-documents');
  await getVisibleText(page, 'HOA documents').waitFor();
  await captureScreen(page, 'offer-settings/document-rules');
  await getVisibleText(page, 'HOA documents').click();
  await captureScreen(page, 'offer-settings/document-rule');

  await openApp(page, admin, '/admin/offer-defaults');
  await getButton(page, 'Edit Dates').waitFor();
  await captureScreen(page, 'offer-settings/defaults');
  await getButton(page, 'Edit Dates').click();
  await captureScreen(page, 'offer-settings/defaults-dates');

  await callApi(admin, 'DELETE', '/purchase-agreement/approval');
  await openApp(page, admin, '/admin/purchase-agreement');
  await getButton(page, 'Read it to approve').waitFor();
  await captureScreen(page, 'offer-settings/purchase-agreement');
});
