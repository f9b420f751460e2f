import { type Page, test } from '@playwright/test';
import { addSeconds } from 'date-fns';

import {
  callApi,
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  setOffline,
} from '../support';
import { getColleague, requestShowing } from '../support/showings';

function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

test('showings', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent);
  await getButton(page, /1530 Summit Place · asking/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'showings/home');
  await selectTab(page, 'Showings');
  await getVisibleText(page, 'Earlier').waitFor();
  await captureScreen(page, 'showings/inbox');
  await getButton(page, /218 Orchard Street.*For Daniel/).click();
  await captureScreen(page, 'showings/invitation');
  await getButton(page, 'Accept').click();
  await getVisibleText(page, /^Access notes/).waitFor();
  await captureScreen(page, 'showings/assignment');

  await openApp(page, agent, '/showings');
  await selectTab(page, 'Accepted');
  await captureScreen(page, 'showings/accepted');
  await selectTab(page, 'My requests');
  await captureScreen(page, 'showings/requests');
  await getButton(page, /1530 Summit Place/).click();
  await captureScreen(page, 'showings/progress');
  await openApp(page, agent, '/showings/fees');
  await getVisibleText(page, 'Showing fees').waitFor();
  await captureScreen(page, 'showings/fees');

  await openApp(page, agent, '/showings/new');
  await getButton(page, 'Transaction: Choose').click();
  await getButton(page, /4128 Linden Avenue/).click();
  await captureScreen(page, 'showings/request');
  await getButton(page, 'Nora Castellan').click();
  await getInput(page, 'Access notes').fill('Lockbox on the side door.');
  await captureScreen(page, 'showings/request-client');
});

test('showings on a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  const { agent, newAgent, colleagues } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/showings');
  await getVisibleText(page, 'Earlier').waitFor();
  await captureScreen(page, 'showings/narrow-inbox');

  await openApp(page, newAgent, '/showings');
  await getVisibleText(page, 'No requests right now').waitFor();
  await captureScreen(page, 'showings/narrow-empty');
  await getButton(page, 'Request help').click();
  await setOffline(page, true);
  await getButton(page, /Send request/).click();
  await captureScreen(page, 'showings/narrow-request-offline');
  await setOffline(page, false);

  const showingPath = await requestShowing(getColleague(colleagues, 'Sean'), addSeconds(new Date(), 4));
  await callApi(newAgent, 'POST', `${showingPath}/accept`);
  await openApp(page, newAgent, showingPath);
  await getButton(page, 'Complete with feedback').click({ timeout: 30_000 });
  await captureScreen(page, 'showings/narrow-feedback');
});
