import { expect, test } from '@playwright/test';

import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';

test('an admin connects an MLS, and the test names a wrong token', async ({ page }) => {
  const { admin } = await createBrokerage();
  await openApp(page, admin, '/admin/mls');
  await getButton(page, 'Connect an MLS').click();
  await getInput(page, 'Name').fill('River MLS');
  await getInput(page, 'API address').fill('https://api.lakes-mls.example/odata');
  await getInput(page, 'Access token').fill('wrong-token');
  await getButton(page, 'Save').click();

  await getButton(page, 'Test connection').click();
  await expect(getVisibleText(page, 'The MLS rejected the credentials.').first()).toBeVisible();

  await getButton(page, 'Edit connection').click();
  await getInput(page, 'Access token').fill('lakes-dev-token');
  await getButton(page, 'Save').click();
  await getButton(page, 'Test connection').click();
  await expect(getVisibleText(page, 'The MLS answers and finds listings by number.')).toBeVisible();
});

test('a member whom an admin links can look up a listing', async ({ page }) => {
  const { admin, staff } = await createBrokerage();
  await openApp(page, admin, '/admin/mls/members');
  await getVisibleText(page, staff.name).click();
  await page.getByRole('radio', { name: 'Lakes MLS' }).click();
  await getInput(page, 'Member ID').fill('506029999');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Lakes MLS · 506029999')).toBeVisible();
  expect(await callApi(staff, 'GET', '/listings/lookup?mlsNumber=6412087')).toMatchObject({
    address: '218 Orchard Street',
  });
});

test('an admin reads and approves the purchase agreement', async ({ page }) => {
  const { admin } = await createBrokerage();
  await callApi(admin, 'DELETE', '/purchase-agreement/approval');
  await openApp(page, admin, '/admin/purchase-agreement');
  await getButton(page, 'Read it to approve').click();
  await page.getByTestId('page-list').waitFor();
  await getButton(page, 'Go back').click();

  await getButton(page, 'Approve for offers').click();
  await answerAlert(page, 'Approve');

  await expect(getVisibleText(page, /^Grace Lindqvist, today at/)).toBeVisible();
});
