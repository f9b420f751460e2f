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

test('sign-in', async ({ page }) => {
  const { id, agent } = await createBrokerage();
  await openApp(page, null);
  await getInput(page, 'Work email').waitFor();
  await captureScreen(page, 'sign-in/email');

  await getInput(page, 'Work email').fill('maya@unknown.example');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Try another email').waitFor();
  await captureScreen(page, 'sign-in/unknown-brokerage');

  await getButton(page, 'Try another email').click();
  await getInput(page, 'Work email').fill(agent.email);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in/wrong-password');

  await page.getByLabel('Password', { exact: true }).fill(agent.password);
  await getButton(page, 'Sign in').click();
  await getVisibleText(page, 'Check your email').waitFor();
  await captureScreen(page, 'sign-in/code');

  await callApi(null, 'DELETE', `/dev/brokerages/${id}/subscription`);
  await openApp(page, agent);
  await getButton(page, 'Sign out').waitFor();
  await captureScreen(page, 'sign-in/inactive-subscription');
});
