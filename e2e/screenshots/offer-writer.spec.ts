import { test } from '@playwright/test';

import {
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  setOffline,
} from '../support';
import { advanceToStep, LISTED_MLS_NUMBER, startOffer, UNREACHABLE_MLS_NUMBER } from '../support/offerWriter';

test('offer writer, from the MLS', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  const captureStep = async (name: string) => {
    await getVisibleText(page, 'Draft saved').waitFor();
    await captureScreen(page, `offer-writer/${name}`);
  };
  await openApp(page, agent, '/offer-writer');
  await getInput(page, 'MLS number').fill(LISTED_MLS_NUMBER);
  await captureScreen(page, 'offer-writer/0-start');

  await getButton(page, 'Start the offer').click();
  await getVisibleText(page, 'Your buyers').waitFor();
  await captureStep('1-buyers');
  await getButton(page, /Jordan Reyes/).click();
  await getVisibleText(page, 'Your compensation is').waitFor();
  await captureStep('1-buyers-filled');

  await advanceToStep(page, 'Price');
  await getInput(page, 'Offer price').fill('492500');
  await getButton(page, /Escalation clause/).click();
  await getInput(page, 'Beat another offer by').fill('2000');
  await getInput(page, 'Up to a price of').fill('505000');
  await captureStep('2-escalation');
  await getButton(page, 'Done').click();
  await captureStep('2-price');

  await advanceToStep(page, 'Earnest money');
  await captureStep('3-earnest');
  await advanceToStep(page, 'Financing');
  await page.getByRole('radio', { name: 'FHA' }).click();
  await captureStep('4-financing');
  await advanceToStep(page, 'Contingencies');
  await captureStep('5-contingencies');
  await advanceToStep(page, 'Dates');
  await captureStep('6-dates');
  await advanceToStep(page, 'Documents');
  await captureStep('7-documents');
  await advanceToStep(page, 'Review');
  await captureScreen(page, 'offer-writer/8-review');
});

test('offer writer, by hand on a small phone', async ({ page }) => {
  const { agent } = await createBrokerage();
  await page.setViewportSize({ width: 320, height: 690 });
  await startOffer(page, agent, UNREACHABLE_MLS_NUMBER);
  await captureScreen(page, 'offer-writer/manual-property');

  await advanceToStep(page, 'Documents');
  await captureScreen(page, 'offer-writer/manual-documents');
  await advanceToStep(page, 'Review');
  await captureScreen(page, 'offer-writer/manual-review');

  await setOffline(page, true);
  await getButton(page, /Enter a price/).click();
  await captureScreen(page, 'offer-writer/offline-price');
});
