import { expect, test } from '@playwright/test';

import type { OfferDraft } from '@/api/generated/api.schemas';

import { callApi, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';
import { createWisconsinOffer, findFormPath, uploadForm } from '../support/forms';

test('an admin uploads a form, maps it by tapping, previews it and turns it on', async ({ page }) => {
  const { admin } = await createBrokerage();
  await openApp(page, admin, '/admin/forms');
  await uploadForm(page, 'Radon addendum');

  await getButton(page, /^Blanks/).click();
  await getButton(page, 'Blank 1: empty').click();
  await getButton(page, /^All buyers’ names/).click();
  await getVisibleText(page, 'Blank 2 of 2').waitFor();
  await page.getByRole('radio', { name: 'Signer' }).click();
  await getButton(page, 'First buyer’s signature').click();
  await getButton(page, 'Blank 2: First buyer’s signature').waitFor();
  await getButton(page, 'Preview').click();
  await getVisibleText(page, 'Sample: Radon addendum').waitFor();
  await getButton(page, 'Go back').click();
  await getVisibleText(page, '2 of 2 mapped').waitFor();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Turn on').click();

  await expect(
    getVisibleText(page, 'This addendum is filled in and added to every matching offer.'),
  ).toBeVisible();
});

test('an agent answers only the question that the office has no default for', async ({ page }) => {
  const { admin, agent } = await createBrokerage({ sampleData: true });
  await openApp(page, admin, `${await findFormPath(admin, 'Residential Offer to Purchase')}/answers`);
  await getButton(page, /^Where is the closing/).click();
  await getInput(page, 'Where is the closing?').fill('Badger Title');
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'Default answers saved').waitFor();
  const writerPath = await createWisconsinOffer(agent);

  await openApp(page, agent, writerPath);
  await page.getByRole('radio', { name: 'No survey' }).click();

  const draftPath = `${writerPath.replace('/offer-writer', '/offers')}/draft`;
  const listErrors = async () =>
    (await callApi<OfferDraft>(agent, 'GET', draftPath)).findings.filter(
      ({ severity }) => severity === 'error',
    );
  await expect.poll(listErrors).toEqual([]);
  await expect(getInput(page, 'Where is the closing?')).toHaveCount(0);
});
