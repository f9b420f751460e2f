import { expect, test } from '@playwright/test';
import { addSeconds } from 'date-fns';

import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';
import { getColleague, requestShowing } from '../support/showings';

test('acceptance 5: the office’s showing price is displayed and stored on the request', async ({ page }) => {
  const { admin, colleagues } = await createBrokerage();
  const summitAgent = getColleague(colleagues, 'Carlos');
  await openApp(page, admin, '/admin/offices');
  await getButton(page, /Summit office/).click();
  await getInput(page, 'Showing price').fill('50');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '$45')).toHaveCount(0);
  await expect(getInput(page, 'Showing price')).toHaveCount(0);

  await openApp(page, summitAgent, '/showings');
  await getButton(page, 'Request help').click();
  await expect(getVisibleText(page, /^\$50$/)).toBeVisible();
  await page.getByRole('radio', { name: 'Just an address' }).click();
  await getInput(page, 'Address').fill('77 Harbor Lane');
  await getInput(page, 'Who they’ll meet').fill('Jordan Reyes');
  await getButton(page, 'Send request · $50').click();

  await expect(getVisibleText(page, 'Waiting on 1 agent.')).toBeVisible();
  expect(await callApi(summitAgent, 'GET', new URL(page.url()).pathname)).toMatchObject({ feeCents: 50_00 });
});

test('acceptance 6: the second agent to accept sees “Already taken”', async ({
  browser,
  page: firstPage,
}) => {
  const { agent, colleagues } = await createBrokerage();
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  await openApp(firstPage, getColleague(colleagues, 'Amina'), '/showings');
  await openApp(secondPage, getColleague(colleagues, 'Daniel'), '/showings');
  await getVisibleText(firstPage, 'No requests right now').waitFor();
  await getVisibleText(secondPage, 'No requests right now').waitFor();
  const showingPath = await requestShowing(agent);

  // The second agent taps while the request is still open, and their call arrives after the first agent's.
  await secondPage.route('**/accept', async (route) => {
    await getVisibleText(firstPage, 'Lockbox 4417').waitFor();
    await route.continue();
  });
  await getButton(secondPage, 'Accept').click();
  await getButton(firstPage, 'Accept').click();

  await expect(getVisibleText(secondPage, 'Already taken. A colleague accepted first.')).toBeVisible();
  await expect(getButton(secondPage, /77 Harbor Lane.*Already taken/)).toBeVisible();
  expect(await callApi(agent, 'GET', showingPath)).toMatchObject({
    status: 'accepted',
    assignee: { name: 'Amina Warsame' },
  });
  await secondContext.close();
});

test('the assignee’s feedback reaches the requester', async ({ page }) => {
  const { agent, colleagues } = await createBrokerage();
  const assignee = getColleague(colleagues, 'Amina');
  const showingPath = await requestShowing(agent, addSeconds(new Date(), 5));
  await callApi(assignee, 'POST', `${showingPath}/accept`);
  await openApp(page, assignee, showingPath);

  await getButton(page, 'Complete with feedback').click({ timeout: 30_000 });
  await getInput(page, 'Feedback').fill('They loved the kitchen.');
  await getButton(page, 'Send feedback').click();
  await getVisibleText(page, 'You earned $50').waitFor();
  await openApp(page, agent, showingPath);

  await expect(getVisibleText(page, 'They loved the kitchen.')).toBeVisible();
});

test('the assignee’s cancellation resumes routing', async ({ page }) => {
  const { agent, colleagues } = await createBrokerage();
  const assignee = getColleague(colleagues, 'Amina');
  const showingPath = await requestShowing(agent);
  await callApi(assignee, 'POST', `${showingPath}/accept`);
  await openApp(page, assignee, showingPath);

  await getButton(page, 'I can’t make it').click();
  await answerAlert(page, 'Give it up');
  await getVisibleText(page, 'You gave up this showing.').waitFor();
  await openApp(page, agent);

  await expect(getButton(page, /77 Harbor Lane · asking agents/)).toBeVisible();
});
