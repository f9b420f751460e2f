import { test } from '@playwright/test';

import {
  callApi,
  captureScreen,
  createBrokerage,
  getButton,
  getVisibleText,
  type Member,
  openApp,
  pickDateTime,
  setOffline,
} from '../support';
import { fillNewDeadline, getOfficeDate } from '../support/deadlines';

async function findTransactionPath(member: Member, search: string): Promise<string> {
  const { items } = await callApi<{ items: { id: string }[] }>(
    member,
    'GET',
    `/transactions?search=${search}`,
  );
  return `/transactions/${items[0]?.id}`;
}

test('home and agenda', async ({ page }) => {
  const { agent, newAgent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent);
  await getButton(page, 'New offer').waitFor();
  await captureScreen(page, 'deadlines/home');
  await getButton(page, 'See all deadlines').click();
  await captureScreen(page, 'deadlines/agenda');
  await getButton(page, /Earnest money/).click();
  await captureScreen(page, 'deadlines/detail');
  await getButton(page, 'Edit deadline').click();
  await captureScreen(page, 'deadlines/edit');

  await page.evaluate(() => localStorage.setItem('preview.notificationPermission', 'denied'));
  await page.setViewportSize({ width: 320, height: 844 });
  await openApp(page, agent);
  await getVisibleText(page, 'Reminders').waitFor();
  await captureScreen(page, 'deadlines/home-narrow-reminders');

  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, newAgent);
  await getVisibleText(page, 'No transactions yet').waitFor();
  await setOffline(page, true);
  await captureScreen(page, 'deadlines/home-empty-offline');
});

test('offline changes', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  const transactionPath = await findTransactionPath(agent, 'Linden');
  await openApp(page, agent, transactionPath);
  await page.getByRole('checkbox', { name: 'Inspection ends' }).waitFor();
  await captureScreen(page, 'deadlines/tab');
  await setOffline(page, true);
  await fillNewDeadline(page, 'Order home warranty', getOfficeDate(5));
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'Waiting to sync').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deadlines/tab-pending');

  await page.getByRole('checkbox', { name: 'Inspection ends' }).click();
  const { items } = await callApi<{ items: { id: string; updatedAt: string }[] }>(
    agent,
    'GET',
    `${transactionPath}/deadlines`,
  );
  await callApi(agent, 'PATCH', `/deadlines/${items[1]?.id}`, {
    remindDaysBefore: 2,
    updatedAt: items[1]?.updatedAt,
  });
  await setOffline(page, false);
  await getButton(page, 'Apply mine').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deadlines/tab-conflict');
  await openApp(page, agent);
  await getButton(page, 'Review').click();
  await captureScreen(page, 'deadlines/unsent-changes');
});

test('contract dates', async ({ page }) => {
  const { agent, admin } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, `${await findTransactionPath(agent, 'Birch')}/under-contract`);
  await pickDateTime(page, 'Closing date', getOfficeDate(39));
  await captureScreen(page, 'deadlines/under-contract');
  await getButton(page, 'Change how days are counted').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'deadlines/under-contract-periods');
  await getButton(page, 'Preview timeline').click();
  await getButton(page, 'Create timeline').waitFor();
  await captureScreen(page, 'deadlines/timeline-preview');

  await openApp(page, agent, `${await findTransactionPath(agent, 'Linden')}/move-dates`);
  await pickDateTime(page, 'Closing', getOfficeDate(53));
  await captureScreen(page, 'deadlines/move-dates');

  await openApp(page, admin, '/admin/counting-rules');
  await getButton(page, /^Minnesota/)
    .first()
    .waitFor();
  await captureScreen(page, 'deadlines/counting-rules');
  await getButton(page, /^Minnesota/)
    .first()
    .click();
  await captureScreen(page, 'deadlines/counting-rule-sheet');
});
