import { expect, test } from '@playwright/test';

import {
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  waitForEmail,
} from '../support';

test('signs in with a password and an emailed code', async ({ page }) => {
  const { agent } = await createBrokerage();
  await openApp(page, null);

  await getInput(page, 'Work email').fill(agent.email);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Password', { exact: true }).fill(agent.password);
  await getButton(page, 'Sign in').click();
  const { subject } = await waitForEmail(agent.email, /Dormer code/);
  await getInput(page, 'Code digit').first().click();
  await page.keyboard.type(subject.slice(0, 6), { delay: 50 });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('acceptance 12: an inactive subscription blocks sign-in and loads no data', async ({ page }) => {
  const { id, agent } = await createBrokerage();
  await callApi(null, 'DELETE', `/dev/brokerages/${id}/subscription`);
  await openApp(page, null);

  await getInput(page, 'Work email').fill(agent.email);
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Your brokerage does not use the app')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a subscription that ends leaves a signed-in member only Sign out', async ({ page }) => {
  const { id, agent } = await createBrokerage();
  await openApp(page, agent);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await callApi(null, 'DELETE', `/dev/brokerages/${id}/subscription`);
  await page.reload();

  await expect(getVisibleText(page, 'Your brokerage’s subscription is inactive')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Sign out']);
});
