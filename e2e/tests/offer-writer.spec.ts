import { expect, type Page, test } from '@playwright/test';

import {
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  setOffline,
} from '../support';
import { advanceToStep, LISTED_MLS_NUMBER, SLOW_MLS_NUMBER, startOffer } from '../support/offerWriter';

/** Counts what reaches the page, so that the result does not depend on the test's own bookkeeping. */
async function countInteractions(page: Page) {
  const counts = { tapCount: 0, typedFields: new Set<string>() };
  await page.exposeFunction('recordTap', () => counts.tapCount++);
  await page.exposeFunction('recordInput', (label: string) => counts.typedFields.add(label));
  await page.addInitScript(`
    addEventListener('pointerdown', () => recordTap(), true);
    addEventListener('input', (event) => recordInput(event.target.ariaLabel), true);
  `);
  return counts;
}

test('an MLS number becomes a PDF in at most 15 taps and 3 typed values', async ({ page }) => {
  const { agent } = await createBrokerage();
  const counts = await countInteractions(page);
  await openApp(page, agent, '/offers');

  await getButton(page, 'New offer').first().click();
  await expect(getInput(page, 'MLS number')).toBeFocused();
  await page.keyboard.type(LISTED_MLS_NUMBER);
  await getButton(page, 'Start the offer').click();
  await getInput(page, 'Buyer’s full legal name').click();
  await page.keyboard.type('Jordan Reyes');
  await advanceToStep(page, 'Review');
  await page.getByRole('checkbox', { name: /no current written buyer agreement/ }).click();
  await getButton(page, 'Generate PDF').click();
  await getButton(page, 'View PDF').click();

  await expect(page.getByRole('img', { name: /^Page 1\b/ })).toBeVisible();
  test.info().annotations.push({
    type: 'interactions',
    description: `${counts.tapCount} taps, ${counts.typedFields.size} typed values`,
  });
  expect(counts.tapCount).toBeLessThanOrEqual(15);
  expect(counts.typedFields.size).toBeLessThanOrEqual(3);
});

test('acceptance 2: a required disclosure is listed and cannot be removed', async ({ page }) => {
  const { agent } = await createBrokerage();
  await callApi(agent, 'POST', '/transactions', {
    address: '218 Orchard Street',
    side: 'buyer',
    priceCents: 485_000_00,
    mlsNumber: LISTED_MLS_NUMBER,
  });
  await openApp(page, agent, '/offer-writer');

  await getButton(page, /218 Orchard Street/).click();
  await advanceToStep(page, 'Documents');

  await expect(getButton(page, /^Remove Seller.*disclosure$/i)).toBeDisabled();
});

test('acceptance 3: earnest money above the price shows an error and generates no PDF', async ({ page }) => {
  const { agent } = await createBrokerage();
  const offerId = await startOffer(page, agent, LISTED_MLS_NUMBER);
  await getInput(page, 'Buyer’s full legal name').fill('Jordan Reyes');
  await advanceToStep(page, 'Earnest money');

  await getInput(page, 'Earnest money').fill('600000');
  await advanceToStep(page, 'Review');

  await expect(getButton(page, 'Generate PDF')).toBeDisabled();
  await getButton(page, /Earnest money can’t be more than the price/).click();
  await expect(page.getByRole('alert')).toHaveText('Earnest money can’t be more than the price.');
  expect(await callApi(agent, 'GET', `/offers/${offerId}`)).toMatchObject({ versions: [] });
});

test('a draft edited offline survives a restart and is saved on reconnect', async ({ page }) => {
  const { agent } = await createBrokerage();
  const offerId = await startOffer(page, agent, LISTED_MLS_NUMBER);
  await setOffline(page, true);
  await getInput(page, 'Buyer’s full legal name').fill('Linh Nguyễn');
  await expect(getVisibleText(page, 'Saved on this phone').first()).toBeVisible();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('offer-drafts')));

  await page.reload();
  await expect(getInput(page, 'Buyer’s full legal name')).toHaveValue('Linh Nguyễn');
  await setOffline(page, false);

  await expect
    .poll(() => callApi(agent, 'GET', `/offers/${offerId}`))
    .toMatchObject({ buyers: ['Linh Nguyễn'] });
});

test('a slow MLS leads to manual entry under a warning with Retry', async ({ page }) => {
  const { agent } = await createBrokerage();

  await startOffer(page, agent, SLOW_MLS_NUMBER);

  await expect(getVisibleText(page, 'Supplemental documents not checked')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getInput(page, 'Street address')).toBeEditable();
});
