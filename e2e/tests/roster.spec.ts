import { expect, test } from '@playwright/test';

import { createBrokerage, getButton, getInput, getVisibleText, openApp, waitForEmail } from '../support';
import { waitForSocketConnection } from '../support/signIn';

test('acceptance 8: an emergency contact shows only while the feature is on', async ({ page, browser }) => {
  const { agent, staff } = await createBrokerage();
  const socketConnection = waitForSocketConnection(page);
  await openApp(page, agent, '/roster');
  await socketConnection;
  await getButton(page, /Daniel Okafor/).click();
  await expect(getButton(page, 'Call Daniel Okafor')).toBeVisible();
  await expect(getVisibleText(page, 'Alex Okafor')).toHaveCount(0);

  const staffPage = await browser.newPage();
  await openApp(staffPage, staff, '/admin/features');
  const featureSwitch = staffPage.getByRole('switch', { name: 'Emergency contacts' });
  await featureSwitch.click();
  await expect(getVisibleText(page, 'Alex Okafor')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Alex Okafor');

  await featureSwitch.click();
  await expect(getVisibleText(page, 'Alex Okafor')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Alex Okafor');
  await staffPage.close();
});

test('a referral reaches the colleague who was found by specialty', async ({ page }) => {
  const { agent, newAgent } = await createBrokerage();
  await openApp(page, newAgent, '/roster');
  await page.getByLabel('Name, specialty, phone or email').fill('historic');
  await expect(getButton(page, /Daniel Okafor/)).toHaveCount(0);
  await getButton(page, /Maya Olson/).click();
  await getButton(page, 'Refer a client').click();
  await getInput(page, 'Client’s name').fill('June Takahashi');
  await getInput(page, 'Phone').fill('9525550171');
  await getInput(page, 'Note').fill('Wants a 1920s bungalow.');
  await getButton(page, 'Send referral').click();

  expect((await waitForEmail(agent.email, /referred June Takahashi/)).text).toContain('(952) 555-0171');
  await openApp(page, agent, '/notifications');
  await getButton(page, /referred June Takahashi/).click();
  await expect(getButton(page, 'Call June Takahashi')).toBeVisible();
});
