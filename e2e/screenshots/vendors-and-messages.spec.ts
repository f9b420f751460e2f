import { type Page, test } from '@playwright/test';

import {
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  type Member,
  openApp,
  waitForEmail,
} from '../support';

async function openTransaction(page: Page, agent: Member, address: string) {
  await openApp(page, agent, '/transactions');
  await page.getByRole('textbox').fill(address);
  await getVisibleText(page, address).first().click();
}

test('vendors', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/vendors');
  await getButton(page, /^Keystone/).waitFor();
  await captureScreen(page, 'vendors/list');
  await getButton(page, 'Add a vendor').click();
  await captureScreen(page, 'vendors/add');
  await getButton(page, 'Close').click();
  await getButton(page, /^Keystone/).click();
  await getVisibleText(page, /^Same-day report/).waitFor();
  await captureScreen(page, 'vendors/detail');
  await page.setViewportSize({ width: 320, height: 640 });
  await getButton(page, 'Write a review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'vendors/review-narrow');
});

test('client messages', async ({ page }) => {
  test.slow();
  const { agent } = await createBrokerage({ sampleData: true });
  await openTransaction(page, agent, '26 Birch Hollow Road');
  await page.getByRole('tab', { name: 'Showings' }).filter({ visible: true }).last().click();
  await getVisibleText(page, 'Open house').scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages/showing-log');
  await getButton(page, 'Send an activity report').click();
  await page.getByRole('checkbox', { name: /porch/ }).click();
  await page.getByRole('checkbox', { name: /kitchen felt/ }).click();
  await getInput(page, 'Your note (optional)').fill('A strong week. Let’s talk on Friday.');
  await captureScreen(page, 'messages/compose-report');
  await getButton(page, 'Preview').click();
  await getButton(page, 'Send').waitFor();
  await captureScreen(page, 'messages/preview');
  await getButton(page, 'Send').click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  const { html } = await waitForEmail('ellen.thorsen@mail.example', /^Activity report/);
  await getButton(page, /Failed/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages/history');
  await getButton(page, /Failed/).click();
  await captureScreen(page, 'messages/failed');

  await page.setViewportSize({ width: 320, height: 640 });
  await openTransaction(page, agent, '52 Garden Terrace');
  await getButton(page, /^Ask for a review/).waitFor();
  await captureScreen(page, 'messages/review-prompt-narrow');
  await getButton(page, /^Ask for a review/).click();
  await page.getByRole('radio', { name: 'Text' }).click();
  await getInput(page, 'Your review link').fill('reviews.example/maya');
  await getButton(page, 'Preview').click();
  await getVisibleText(page, /Reply STOP/).waitFor();
  await captureScreen(page, 'messages/text-preview-narrow');

  await page.setViewportSize({ width: 390, height: 900 });
  await page.goto('about:blank');
  await page.setContent(html);
  await captureScreen(page, 'messages/report-email');
});
