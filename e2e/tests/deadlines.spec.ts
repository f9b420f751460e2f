import { expect, type Page, test } from '@playwright/test';

import { buildInstant } from '../../src/lib/dates';
import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  type Member,
  openApp,
  pickDateTime,
  setOffline,
} from '../support';
import { fillNewDeadline, getOfficeDate, OFFICE_TIMEZONE } from '../support/deadlines';

// Longer than the interval at which the preview checks for due notifications.
const NOTIFICATION_POLL_MS = 2000;

interface StoredDeadline {
  id: string;
  title: string;
  dueAt: string;
  done: boolean;
  updatedAt: string;
}

async function createTransactionPath(member: Member): Promise<string> {
  const body = { address: '4128 Linden Avenue', side: 'buyer', priceCents: 492_500_00 };
  return `/transactions/${(await callApi<{ id: string }>(member, 'POST', '/transactions', body)).id}`;
}

async function listDeadlines(member: Member, transactionPath: string): Promise<StoredDeadline[]> {
  return (await callApi<{ items: StoredDeadline[] }>(member, 'GET', `${transactionPath}/deadlines`)).items;
}

function setOfficeTime(page: Page, calendarDate: string, clockTime: string): Promise<void> {
  return page.clock.setSystemTime(buildInstant(calendarDate, clockTime, OFFICE_TIMEZONE));
}

test('acceptance 4: a deadline due in 3 days is notified at 9:00 office time', async ({ page }) => {
  const { agent } = await createBrokerage();
  // The phone's today is the server's tomorrow, so that 9:00 is still ahead whenever the test runs.
  const today = getOfficeDate(1);
  await setOfficeTime(page, today, '08:00');
  await openApp(page, agent, await createTransactionPath(agent));
  await fillNewDeadline(page, 'Inspection response', getOfficeDate(4));
  await getButton(page, 'Increase Reminder').click({ clickCount: 2 });
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Deadline added')).toBeVisible();

  await setOfficeTime(page, today, '08:59');
  await page.waitForTimeout(NOTIFICATION_POLL_MS);
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await setOfficeTime(page, today, '09:00');

  await expect(page.getByRole('alertdialog', { name: 'Inspection response: due in 3 days' })).toBeVisible();
  await answerAlert(page, 'Open');
  await expect(getVisibleText(page, '3 days before, at 9:00 AM office time')).toBeVisible();
});

test('acceptance 10: a deadline added offline syncs and reaches another device', async ({
  page,
  browser,
}) => {
  const { agent } = await createBrokerage();
  const transactionPath = await createTransactionPath(agent);
  const otherDevice = await browser.newPage();
  await openApp(otherDevice, agent, transactionPath);
  await openApp(page, agent, transactionPath);
  await expect(getVisibleText(page, 'No deadlines yet')).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"deadlines","transaction"')),
  );
  await setOffline(page, true);

  await fillNewDeadline(page, 'Order home warranty', getOfficeDate(11));
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Order home warranty.*Waiting to sync/)).toBeVisible();
  await page.reload();
  await expect(getButton(page, /Order home warranty.*Waiting to sync/)).toBeVisible();
  await setOffline(page, false);

  await expect(getVisibleText(page, 'Waiting to sync')).toHaveCount(0);
  await expect(otherDevice.getByRole('checkbox', { name: 'Order home warranty' })).toBeVisible();
  expect(await listDeadlines(agent, transactionPath)).toHaveLength(1);
  await otherDevice.close();
});

test('a conflicting offline edit is applied only on request', async ({ page }) => {
  const { agent } = await createBrokerage();
  const transactionPath = await createTransactionPath(agent);
  const body = { title: 'Survey', dueAt: buildInstant(getOfficeDate(9), '17:00', OFFICE_TIMEZONE) };
  const { id, updatedAt } = await callApi<StoredDeadline>(
    agent,
    'POST',
    `${transactionPath}/deadlines`,
    body,
  );
  await openApp(page, agent, transactionPath);
  await page.getByRole('checkbox', { name: 'Survey' }).waitFor();
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'Survey' }).click();
  await callApi(agent, 'PATCH', `/deadlines/${id}`, { title: 'Land survey', updatedAt });

  await setOffline(page, false);
  await expect(page.getByRole('checkbox', { name: 'Land survey' })).not.toBeChecked();
  await getButton(page, 'Apply mine').click();

  await expect
    .poll(() => listDeadlines(agent, transactionPath))
    .toMatchObject([{ title: 'Land survey', done: true }]);
});

test('builds a timeline and moves it with a delayed closing', async ({ page }) => {
  const { agent } = await createBrokerage();
  const transactionPath = await createTransactionPath(agent);
  await openApp(page, agent, transactionPath);
  await getButton(page, 'Build the timeline').click();
  await pickDateTime(page, 'Accepted on', '2027-02-01');
  await pickDateTime(page, 'Closing date', '2027-03-04');
  await getInput(page, 'Inspection ends days').fill('7');
  await page.getByRole('checkbox', { name: 'Include Lead paint period ends' }).click();
  await getButton(page, 'Preview timeline').click();
  await expect(getVisibleText(page, /^7 calendar days after acceptance on Feb\s1\./)).toBeVisible();
  await getButton(page, 'Create timeline').click();

  await getButton(page, 'Move acceptance or closing').click();
  await pickDateTime(page, 'Closing', '2027-03-11');
  await expect(getVisibleText(page, '3 deadlines move.')).toBeVisible();
  await getButton(page, 'Move dates').click();
  await expect(getVisibleText(page, 'Dates moved')).toBeVisible();

  const deadlines = await listDeadlines(agent, transactionPath);
  expect(deadlines.map(({ title, dueAt }) => [title, new Date(dueAt).toISOString()])).toEqual([
    ['Earnest money', '2027-02-05T05:59:00.000Z'],
    ['Inspection ends', '2027-02-09T05:59:00.000Z'],
    ['Appraisal', '2027-02-19T05:59:00.000Z'],
    ['Loan commitment', '2027-02-27T05:59:00.000Z'],
    ['Closing Disclosure', '2027-03-09T05:59:00.000Z'],
    ['Final walkthrough', '2027-03-11T05:59:00.000Z'],
    ['Closing', '2027-03-11T16:00:00.000Z'],
  ]);
});
