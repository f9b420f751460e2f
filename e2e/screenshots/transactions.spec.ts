import { type Page, test } from '@playwright/test';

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

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await getButton(page, buttonName).click();
  await captureScreen(page, `transactions/${name}`);
  await getButton(page.getByRole('dialog'), 'Close').click();
}

async function captureTab(page: Page, label: string): Promise<void> {
  await page.getByRole('tab', { name: label, exact: true }).click();
  await captureScreen(page, `transactions/tab-${label.toLowerCase().replaceAll(' ', '-')}`);
}

test('list and detail', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/transactions');
  await getButton(page, /4128 Linden/).waitFor();
  await captureScreen(page, 'transactions/list');
  await getButton(page, /4128 Linden/).click();
  await captureTab(page, 'Deadlines');
  await captureSheet(page, 'More actions', 'menu');
  await captureTab(page, 'Contacts');
  await captureSheet(page, 'Add contact', 'sheet-contact');
  await captureTab(page, 'Utilities');
  await captureSheet(page, /Prairie Gas/, 'sheet-utility');
  await captureTab(page, 'Time of sale');
  await captureSheet(page, /Truth-in-housing/, 'sheet-time-of-sale');
  await captureTab(page, 'Activity');
  await captureTab(page, 'Details');
  await getButton(page, 'Edit details').click();
  await captureScreen(page, 'transactions/edit');
});

test('first transaction', async ({ page }) => {
  const { newAgent } = await createBrokerage();
  await openApp(page, newAgent, '/transactions');
  await getVisibleText(page, 'No transactions yet').waitFor();
  await captureScreen(page, 'transactions/list-empty');
  await getButton(page, 'New transaction').click();
  await getButton(page, 'Create transaction').click();
  await captureScreen(page, 'transactions/new-invalid');
  await getInput(page, 'MLS number').fill('6412087');
  await getButton(page, 'Look up').click();
  await page.getByRole('radio', { name: 'The buyer' }).click();
  await captureScreen(page, 'transactions/new-prefilled');
  await setOffline(page, true);
  await getButton(page, 'Create transaction').click();
  await getVisibleText(page, 'Waiting to sync').waitFor();
  await captureScreen(page, 'transactions/detail-offline');
});

test('narrow screen with long names', async ({ page }) => {
  const { agent } = await createBrokerage();
  const address = '14820 North Lake Minnetonka Promenade Boulevard, Unit 1204';
  const input = { address, city: 'Minneapolis', side: 'seller', priceCents: 12_450_000_00 };
  const { id } = await callApi<{ id: string }>(agent, 'POST', '/transactions', input);
  const party = { role: 'seller', name: 'The Konstantinopoulos-Featherstonehaugh Family Living Trust' };
  await callApi(agent, 'POST', `/transactions/${id}/parties`, {
    ...party,
    phone: '6125550142',
    email: 'a@mail.example',
  });
  await page.setViewportSize({ width: 320, height: 800 });
  await openApp(page, agent, '/transactions');
  await getVisibleText(page, address).waitFor();
  await captureScreen(page, 'transactions/narrow-list');
  await getVisibleText(page, address).click();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await captureScreen(page, 'transactions/narrow-contacts');
});

test('admin', async ({ page }) => {
  const { admin } = await createBrokerage({ sampleData: true });
  const { items } = await callApi<{ items: { id: string }[] }>(admin, 'GET', '/transactions?status=closed');
  await callApi(admin, 'DELETE', `/transactions/${items[0]?.id}`);
  await openApp(page, admin, '/transactions');
  await getButton(page, /4128 Linden/).waitFor();
  await captureScreen(page, 'transactions/admin-list');
  await captureSheet(page, 'Filter by office or agent', 'admin-filter');
  await page.goto('/admin/archived-transactions');
  await getButton(page, /Restore/).waitFor();
  await captureScreen(page, 'transactions/admin-archived');
  await page.goto('/admin/time-of-sale-rules');
  await getButton(page, /Energy audit/).waitFor();
  await captureScreen(page, 'transactions/admin-rules');
  await captureSheet(page, /Minneapolis/, 'admin-rule');
});
