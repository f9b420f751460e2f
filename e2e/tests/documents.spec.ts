import { expect, test } from '@playwright/test';

import { answerAlert, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';
import { chooseFile, createTransaction, makePdf, makePhoto } from '../support/documents';

test.beforeEach(async ({ page }) => {
  const { agent } = await createBrokerage();
  const transactionId = await createTransaction(agent, '905 Alder Court');
  await openApp(page, agent, `/transactions/${transactionId}?tab=documents`);
  await getButton(page, 'Add document').click();
});

test('two photographed pages become one PDF that can be read, zoomed, shared and deleted', async ({
  page,
}) => {
  await chooseFile(getButton(page, /Scan with the camera/), await makePhoto(page, 'First'));
  await chooseFile(getButton(page, 'Add a page'), await makePhoto(page, 'Second'));
  await getVisibleText(page, 'Page 2').waitFor();
  await getInput(page, 'Name').fill('Well & septic');
  await getButton(page, 'Upload').click();

  await getButton(page, /^Well & septic 2 pages/).click();
  const firstPage = page.getByRole('img', { name: 'Page 1 of 2' });
  const fittedWidth = (await firstPage.boundingBox())?.width ?? 0;
  await getButton(page, 'Zoom in').click();
  await expect.poll(async () => (await firstPage.boundingBox())?.width).toBeCloseTo(fittedWidth * 2, 0);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  expect((await download).suggestedFilename()).toBe('Well & septic.pdf');

  await getButton(page, 'More actions for Well & septic').click();
  await getButton(page, 'Delete').click();
  await answerAlert(page, 'Delete');
  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
});

test('a damaged file is refused with its cause, and another can replace it', async ({ page }) => {
  const pdf = await makePdf(page, 'Survey');
  await chooseFile(getButton(page, /Choose a file/), { ...pdf, buffer: pdf.buffer.subarray(0, 100) });
  await getButton(page, 'Upload').click();
  await expect(page.getByRole('alert')).toContainText('That file is damaged');

  await chooseFile(getButton(page, 'Change'), pdf);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getButton(page, 'Upload').click();

  await expect(getButton(page, /^Survey 1 page/)).toBeVisible();
});
