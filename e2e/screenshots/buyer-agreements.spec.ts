import { test } from '@playwright/test';

import { captureScreen, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';

test('buyer agreements', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/buyer-agreements');
  await getVisibleText(page, 'Mei Tanaka').waitFor();
  await captureScreen(page, 'buyer-agreements/list');
  await getVisibleText(page, 'Mei Tanaka').click();
  await getButton(page, 'Renew').waitFor();
  await captureScreen(page, 'buyer-agreements/signed');
  await getButton(page, 'Go back').click();
  await getVisibleText(page, 'Omar Haddad and Leila Haddad').click();
  await getButton(page, 'Get signatures').waitFor();
  await captureScreen(page, 'buyer-agreements/unsigned');
});

test('a first buyer agreement', async ({ page }) => {
  const { newAgent } = await createBrokerage();
  await openApp(page, newAgent, '/buyer-agreements');
  await getButton(page, 'Write an agreement').waitFor();
  await captureScreen(page, 'buyer-agreements/empty');
  await getButton(page, 'Write an agreement').click();
  await getInput(page, 'Full name').fill('Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Trust');
  await captureScreen(page, 'buyer-agreements/form');
  await getInput(page, 'Rate').fill('2.5');
  await getInput(page, 'State').fill('TX');
  await captureScreen(page, 'buyer-agreements/form-terms');

  await page.setViewportSize({ width: 320, height: 640 });
  await getButton(page, 'Create agreement').click();
  await getVisibleText(page, 'This summary isn’t a contract').waitFor();
  await page.reload();
  await getVisibleText(page, 'This summary isn’t a contract').waitFor();
  await captureScreen(page, 'buyer-agreements/summary-narrow');
});
