import { type Page, test } from '@playwright/test';

import { captureScreen, createBrokerage, getButton, getVisibleText, openApp, setOffline } from '../support';
import { checkNumber, uploadRegistryFile } from '../support/dnc';

async function captureDncScreen(page: Page, text: string, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `dnc/${name}`);
}

test('checks', async ({ page }) => {
  const { agent, newAgent } = await createBrokerage({ sampleData: true });
  await openApp(page, newAgent, '/dnc');
  await checkNumber(page, '55501');
  await captureDncScreen(page, 'Enter a 10-digit number', 'check-invalid');

  await openApp(page, agent, '/dnc');
  for (const [name, phone, text] of [
    ['internal', '6125550190', 'brokerage’s internal list'],
    ['national', '6125550197', 'It’s on the national list'],
    ['not-covered', '2185550164', 'Area code not covered'],
    ['clear', '6125550142', 'Clear to call'],
    ['stale', '9525550118', 'out of date'],
  ] as const) {
    await checkNumber(page, phone);
    await captureDncScreen(page, text, `check-${name}`);
  }
  await getButton(page, 'Add to internal list').click();
  await captureDncScreen(page, 'Only staff can undo it', 'add-entry');
  await getButton(page, 'Close').click();
  await page.setViewportSize({ width: 320, height: 640 });
  await setOffline(page, true);
  await captureDncScreen(page, 'You’re offline', 'check-offline-narrow');
});

test('lists', async ({ page }) => {
  const { staff } = await createBrokerage({ sampleData: true });
  await openApp(page, staff, '/office');
  await getButton(page, /^Update national list/).scrollIntoViewIfNeeded();
  await captureDncScreen(page, 'Last updated 34 days ago', 'office');
  await getButton(page, /^Update national list/).click();
  await captureDncScreen(page, 'Area codes', 'national');
  await uploadRegistryFile(page, ['952,5550100']);
  await captureDncScreen(page, 'far fewer numbers', 'national-count-drop');
  await uploadRegistryFile(page, ['9525550100,2027-01-05T09:15:02,A']);
  await captureDncScreen(page, 'change list', 'national-failed');
  await getButton(page, /^Internal list/).click();
  await captureDncScreen(page, '555-0190', 'internal-list');
  await getButton(page, /555-0190/).click();
  await captureDncScreen(page, 'Remove from list', 'entry');
  await page.goto('/admin/dnc/history');
  await captureDncScreen(page, '555-0197', 'history');
});
