import { type Page, test } from '@playwright/test';

import { answerAlert, captureScreen, createBrokerage, getButton, getVisibleText, openApp } from '../support';

async function openOffer(page: Page, address: string) {
  await getButton(page, new RegExp(address)).click();
  await page.waitForURL(/offers\/./);
  // The list's images stay in the page, and those that were never shown never load.
  await page.reload();
  await getButton(page, 'More actions').waitFor();
}

async function scrollTo(page: Page, text: string) {
  await getVisibleText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('offer list', async ({ page }) => {
  const { agent, newAgent } = await createBrokerage({ sampleData: true });
  await openApp(page, newAgent, '/offers');
  await getVisibleText(page, 'No offers yet').waitFor();
  await captureScreen(page, 'offers/empty');

  await openApp(page, agent, '/offers');
  await getVisibleText(page, '3317 Harriet Lane').waitFor();
  await captureScreen(page, 'offers/list');

  for (const [name, address] of Object.entries({
    draft: '77 Cedar Ridge Circle',
    accepted: '4128 Linden Avenue',
    sent: '1846 Ashland Row',
  })) {
    await page.goto('/offers');
    await openOffer(page, address);
    await captureScreen(page, `offers/${name}`);
  }
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'offers/menu');
  await getButton(page, 'Send again').click();
  await getButton(page, 'Send').waitFor();
  await captureScreen(page, 'offers/send');
});

test('counter and rejection', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/offers');
  await openOffer(page, '1846 Ashland Row');
  await getButton(page, 'Record the answer').click();
  await captureScreen(page, 'offers/answer');
  await getButton(page, /^Countered The seller/).click();
  await getVisibleText(page, 'What did the seller change?').waitFor();
  await captureScreen(page, 'offers/counter');
  await scrollTo(page, 'Buyer’s broker compensation');
  await captureScreen(page, 'offers/counter-contingencies');

  await getButton(page, 'Go back').click();
  await getButton(page, 'Record the answer').click();
  await getButton(page, /^Rejected/).click();
  await answerAlert(page, 'Record');
  await getVisibleText(page, 'What’s next').waitFor();
  await captureScreen(page, 'offers/rejected');
});

test('acceptance', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/offers');
  await openOffer(page, '3317 Harriet Lane');
  await captureScreen(page, 'offers/countered');
  await scrollTo(page, 'Terms of version 1');
  await captureScreen(page, 'offers/versions');
  await getButton(page, /^Seller’s counter, /).click();
  await captureScreen(page, 'offers/version');
  await page.reload();

  await getButton(page, 'Accept').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await getVisibleText(page, 'The timeline this creates').waitFor();
  await captureScreen(page, 'offers/acceptance');
});

test('narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/offers');
  await getVisibleText(page, '3317 Harriet Lane').waitFor();
  await captureScreen(page, 'offers/narrow-list');
  await openOffer(page, '3317 Harriet Lane');
  await captureScreen(page, 'offers/narrow-countered');
  await page.goto('/offers');
  await openOffer(page, '1846 Ashland Row');
  await captureScreen(page, 'offers/narrow-sent');
});
