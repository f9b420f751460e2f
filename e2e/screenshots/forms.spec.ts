import { test } from '@playwright/test';

import { answerAlert, captureScreen, createBrokerage, getButton, getVisibleText, openApp } from '../support';
import { createWisconsinOffer, findFormPath } from '../support/forms';

test('empty form library', async ({ page }) => {
  const { admin } = await createBrokerage();
  await openApp(page, admin, '/admin/forms');
  await getButton(page, 'Add a form').waitFor();
  await captureScreen(page, 'forms/library-empty');
});

test('form library', async ({ page }) => {
  const { admin } = await createBrokerage({ sampleData: true });
  await openApp(page, admin, '/admin/forms');
  await getVisibleText(page, 'Well and Septic Addendum').waitFor();
  await captureScreen(page, 'forms/library');
  await getButton(page, /^Residential Offer/).click();
  await getButton(page, 'Turn off').waitFor();
  await captureScreen(page, 'forms/enabled');
  for (const [rowName, screenName] of [
    [/^When it applies/, 'settings'],
    [/^Terms it can state/, 'terms'],
    [/^Blanks/, 'mapper-enabled'],
  ] as const) {
    await getButton(page, rowName).click();
    await getButton(page, rowName).waitFor({ state: 'hidden' });
    await captureScreen(page, `forms/${screenName}`);
    await getButton(page, 'Go back').click();
  }
  await getButton(page, /^Default answers/).click();
  await getButton(page, /^Who provides the survey/).click();
  await page.getByRole('radio', { name: 'Seller' }).click();
  await captureScreen(page, 'forms/default-answers');
});

test('form mapper', async ({ page }) => {
  const { admin } = await createBrokerage({ sampleData: true });
  await openApp(page, admin, await findFormPath(admin, 'Well and Septic Addendum'));
  await getButton(page, 'Turn on').waitFor();
  await captureScreen(page, 'forms/unfinished');
  await getButton(page, /^Blanks/).click();
  await getButton(page, 'Blank 3: empty').waitFor();
  await captureScreen(page, 'forms/mapper');
  await getButton(page, 'Next blank').click();
  await captureScreen(page, 'forms/mapper-value');
  await getButton(page, 'Leave blank').click();
  await page.getByRole('radio', { name: 'Question' }).click();
  await page.getByRole('radio', { name: 'One of several' }).click();
  await captureScreen(page, 'forms/mapper-question');
  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(page, 'forms/mapper-question-narrow');
  await getButton(page, 'Close').click();
  await answerAlert(page, 'Discard');
  await getButton(page, 'Preview').click();
  await getVisibleText(page, /^Sample:/).waitFor();
  await captureScreen(page, 'forms/preview-narrow');
});

test('form questions in the offer writer', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, await createWisconsinOffer(agent));
  await page.getByRole('radio', { name: 'No survey' }).click();
  await getButton(page, /^1 more blank/).click();
  await captureScreen(page, 'forms/questions');
  await page.setViewportSize({ width: 320, height: 640 });
  await getButton(page, 'Review offer').click();
  await getVisibleText(page, /The form needs an answer/).waitFor();
  await captureScreen(page, 'forms/review-narrow');
});
