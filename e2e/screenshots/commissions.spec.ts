import { type Page, test } from '@playwright/test';

import { callApi, captureScreen, createBrokerage, getButton, getVisibleText, openApp } from '../support';

const STALE_OFFSET_MS = 26 * 60 * 60_000;

async function captureAt(page: Page, text: string, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `commissions/${name}`);
}

test('agent', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent);
  await captureAt(page, 'Pending commission', 'home');
  await page.goto('/commissions');
  await captureAt(page, '905 Alder Court', 'pending');
  await page.getByRole('tab', { name: /^Closed/ }).click();
  await captureAt(page, '1187 Willow Bend', 'closed');
  await getButton(page, 'Details of 1187 Willow Bend').click();
  await captureAt(page, 'Accounting reference', 'details');
  await getButton(page, 'Close').click();
  await getButton(page, /\$7,495\.50 closed/).click();
  await captureAt(page, 'Show all months', 'month');
  await page.setViewportSize({ width: 320, height: 700 });
  await page.clock.setSystemTime(Date.now() + STALE_OFFSET_MS);
  await page.reload();
  await captureAt(page, 'may be out of date', 'stale-narrow');
});

test('admin', async ({ page }) => {
  const { admin, domain } = await createBrokerage();
  const feedUrl = `https://ledger.example/commissions/${domain}`;
  await openApp(page, admin, '/commissions');
  await captureAt(page, 'No commissions yet', 'empty');
  await getButton(page, 'Set up accounting').click();
  await captureAt(page, 'Columns it needs', 'accounting-empty');
  await getButton(page, /^Connect a feed/).click();
  await captureAt(page, 'Save and sync', 'feed');
  await getButton(page, 'Close').click();
  await callApi(admin, 'PUT', '/admin/accounting/feed', { feedUrl, token: 'ledger-dev-token' });
  await captureAt(page, 'Skipped rows', 'accounting');
  await callApi(admin, 'PUT', '/admin/accounting/feed', { feedUrl, token: 'expired' });
  await captureAt(page, 'refused the token', 'accounting-failed');
  await getButton(page, 'Go back').click();
  await captureAt(page, 'Daniel Okafor', 'brokerage');
});
