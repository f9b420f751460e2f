import { test } from '@playwright/test';

import { captureScreen, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';

test('address suggestions and MLS lookup', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/transactions/new');
  await getInput(page, 'MLS number').fill('6412999');
  await getButton(page, 'Look up').click();
  await getVisibleText(page, 'The MLS isn’t answering.').waitFor();
  await getInput(page, 'Street address').fill('terr');
  await getButton(page, 'Keep what I typed').waitFor();
  await captureScreen(page, 'addresses/suggestions');
});
