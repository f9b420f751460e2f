import { expect, type Page, test } from '@playwright/test';

import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  type Member,
  openApp,
  setOffline,
} from '../support';

interface Transaction {
  id: string;
  updatedAt: string;
}

function createTransaction(agent: Member): Promise<Transaction> {
  const input = { address: '905 Alder Court', city: 'St. Paul', side: 'buyer', priceCents: 389_000_00 };
  return callApi(agent, 'POST', '/transactions', input);
}

async function submitNewTransaction(page: Page): Promise<void> {
  await getInput(page, 'Street address').fill('12 O’Malley Way');
  await page.getByRole('radio', { name: 'The buyer' }).click();
  await getInput(page, 'Price').fill('410000');
  await getButton(page, 'Create transaction').click();
  await expect(page.getByRole('heading', { name: '12 O’Malley Way' })).toBeVisible();
}

async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

test('acceptance 1: a new agent sees the empty Home and saves a first transaction to the list', async ({
  page,
}) => {
  const { newAgent } = await createBrokerage();
  await openApp(page, newAgent);
  await expect(getVisibleText(page, 'No transactions yet')).toBeVisible();

  await getButton(page, 'New transaction').click();
  await submitNewTransaction(page);
  await getButton(page, 'Go back').click();
  await page.getByRole('tab', { name: 'Transactions' }).click();

  await expect(getButton(page, /12 O’Malley Way.*\$410,000.*Pre-contract/)).toBeVisible();
  expect(await callApi(newAgent, 'GET', '/transactions')).toMatchObject({
    items: [{ address: '12 O’Malley Way' }],
  });
});

test('a transaction created offline survives a restart and syncs once', async ({ page }) => {
  const { newAgent } = await createBrokerage();
  await openApp(page, newAgent, '/transactions');
  await getButton(page, 'New transaction').click();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('["transactions","list"')),
  );
  await setOffline(page, true);
  await submitNewTransaction(page);

  await page.goto('/transactions');
  await expect(getButton(page, /12 O’Malley Way.*Waiting to sync/)).toBeVisible();
  await setOffline(page, false);

  await expect(getButton(page, /12 O’Malley Way.*Pre-contract/)).toBeVisible();
  expect(await callApi(newAgent, 'GET', '/transactions/counts')).toMatchObject({ listing: 1 });
});

test('an active transaction that was never opened is readable after a cold start offline', async ({
  page,
}) => {
  const { agent } = await createBrokerage();
  const { id } = await createTransaction(agent);
  await callApi(agent, 'POST', `/transactions/${id}/parties`, { role: 'lender', name: 'Ana Ruiz' });
  await openApp(page, agent);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('"parties"')));
  await setOffline(page, true);

  await page.goto(`/transactions/${id}?tab=contacts`);

  await expect(getVisibleText(page, 'Ana Ruiz')).toBeVisible();
});

test('a conflicting edit keeps the server’s price until the agent applies theirs', async ({ page }) => {
  const { agent } = await createBrokerage();
  const { id, updatedAt } = await createTransaction(agent);
  await openApp(page, agent, `/transactions/${id}`);
  await chooseMenuAction(page, 'Edit details');
  await getInput(page, 'Price').fill('380000');
  await callApi(agent, 'PATCH', `/transactions/${id}`, { updatedAt, priceCents: 395_000_00 });

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '$395,000')).toBeVisible();
  await getButton(page, 'Apply mine').click();

  await expect
    .poll(() => callApi(agent, 'GET', `/transactions/${id}`))
    .toMatchObject({ priceCents: 380_000_00 });
});

test('a closed transaction that its agent deletes is restored by an admin', async ({ page }) => {
  const { agent, admin } = await createBrokerage();
  const { id } = await createTransaction(agent);
  await callApi(agent, 'POST', `/transactions/${id}/contract`, {
    acceptedOn: '2025-03-03',
    closeDate: '2025-04-04',
  });
  await openApp(page, agent, `/transactions/${id}`);
  await getButton(page, 'Mark closed').click();
  await getButton(page, 'Close transaction').click();
  await answerAlert(page, 'Close anyway');
  await expect(getVisibleText(page, 'Closed Apr 4, 2025.')).toBeVisible();
  await chooseMenuAction(page, 'Delete');
  await answerAlert(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No transactions yet', exact: true })).toBeVisible();

  await openApp(page, admin, '/admin/archived-transactions');
  await getButton(page, 'Restore 905 Alder Court').click();

  await expect(getVisibleText(page, 'Nothing archived')).toBeVisible();
  expect(await callApi(agent, 'GET', `/transactions/${id}`)).toMatchObject({ status: 'closed' });
});
