import { type Page, test } from '@playwright/test';

import { addCalendarDays, getToday } from '@/lib/dates';

import {
  answerAlert,
  callApi,
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  pickDateTime,
} from '../support';

const today = getToday('America/Chicago');

async function openSampleListing(page: Page): Promise<void> {
  const { agent } = await createBrokerage({ sampleData: true });
  const { items } = await callApi<{ items: { id: string }[] }>(agent, 'GET', '/transactions?search=Birch');
  await openApp(page, agent, `/transactions/${items[0]?.id}?tab=received-offers`);
  await getButton(page, 'Compare side by side').waitFor();
}

test('received offers', async ({ page }) => {
  await openSampleListing(page);
  await captureScreen(page, 'contracts/offers');

  await getButton(page, 'Record an offer').click();
  await getButton(page, 'Save offer').click();
  await captureScreen(page, 'contracts/record-invalid');
  await getVisibleText(page, /^Contingencies$/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'contracts/record-contingencies');
  await getButton(page, 'Close').click();

  await getButton(page, 'Compare side by side').click();
  await captureScreen(page, 'contracts/comparison');
  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(page, 'contracts/comparison-narrow');
  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Make a PDF for the seller').click();
  await getVisibleText(page, /^Offer comparison/)
    .first()
    .waitFor();
  await captureScreen(page, 'contracts/comparison-pdf');
});

test('acceptance, amendment and termination', async ({ page }) => {
  await openSampleListing(page);
  await getButton(page, /^Priya Raman/).click();
  await captureScreen(page, 'contracts/offer');

  await getButton(page, 'Accept this offer').click();
  await pickDateTime(page, 'Effective date', today);
  await page.getByRole('checkbox', { name: /^Grace Okafor/ }).click();
  await captureScreen(page, 'contracts/accept');
  await getButton(page, 'Review the timeline').click();
  await getButton(page, 'Put under contract').waitFor();
  await captureScreen(page, 'contracts/accept-review');
  await getButton(page, 'Put under contract').click();

  await page.getByRole('tab', { name: 'Contract', exact: true }).click();
  await getButton(page, 'Amend the contract').click();
  await page.getByRole('checkbox', { name: 'Seller credit' }).click();
  await getInput(page, 'Seller’s total credit').fill('15500');
  await page.getByRole('checkbox', { name: 'Closing date' }).click();
  await pickDateTime(page, 'New closing date', addCalendarDays(today, 58));
  await captureScreen(page, 'contracts/amend');
  await getButton(page, 'Review').click();
  await getButton(page, 'Generate amendment').waitFor();
  await captureScreen(page, 'contracts/amend-review');
  await getButton(page, 'Generate amendment').click();
  await getButton(page, 'Get signatures').waitFor();
  await captureScreen(page, 'contracts/amendment');
  await getButton(page, 'Go back').click();
  await captureScreen(page, 'contracts/contract');

  await getButton(page, 'Terminate the contract').click();
  await page.getByRole('radio', { name: 'Inspection' }).click();
  await page.getByRole('radio', { name: 'Disputed' }).click();
  await captureScreen(page, 'contracts/terminate');
  await getButton(page, 'Terminate contract').click();
  await answerAlert(page, 'Terminate');
  await page.getByRole('tab', { name: 'Contract', exact: true }).click();
  await getButton(page, 'Update earnest money').scrollIntoViewIfNeeded();
  await captureScreen(page, 'contracts/terminated');
});
