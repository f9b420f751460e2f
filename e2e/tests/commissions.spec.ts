import { expect, test } from '@playwright/test';

import { callApi, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';
import { uploadExport } from '../support/commissions';
import { createTransaction } from '../support/documents';
import { waitForSocketConnection } from '../support/signIn';

test('a feed that an admin connects reaches the agent’s open Home screen', async ({ page, browser }) => {
  const { admin, agent, domain } = await createBrokerage();
  await createTransaction(agent, '905 Alder Court');
  const socketConnection = waitForSocketConnection(page);
  await openApp(page, agent);
  await socketConnection;
  await expect(getVisibleText(page, 'Active transaction')).toBeVisible();

  const adminPage = await browser.newPage();
  await openApp(adminPage, admin, '/admin/accounting');
  await getButton(adminPage, /^Connect a feed/).click();
  await getInput(adminPage, 'Feed address').fill(`https://ledger.example/commissions/${domain}`);
  await adminPage.getByLabel('Token', { exact: true }).fill('ledger-dev-token');
  await getButton(adminPage, 'Save and sync').click();

  await expect(getVisibleText(adminPage, /No member has the email former/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Pending commission: $21,480' })).toBeVisible();
  await adminPage.close();
});

test('an uploaded export totals to the cent, and its row is linked by hand', async ({ page }) => {
  const { admin, agent } = await createBrokerage();
  const transactionId = await createTransaction(agent, '905 Alder Court');
  await openApp(page, admin, '/admin/accounting');
  await uploadExport(page, [
    `C-1,${agent.email},Lot 4,Pending,"$11,670.00","$9,168.07",1/29/2027`,
    `C-2,${agent.email},Lot 5,Pending,900,TBD,`,
    `C-3,${agent.email},Chargeback,Pending,0,(250.10),`,
  ]);
  await expect(getVisibleText(page, 'Row 3 · C-2')).toBeVisible();

  await openApp(page, agent, '/office');
  await getButton(page, /Commissions.*\$8,917\.97 pending/).click();
  await getButton(page, /Lot 4.*Not linked/).click();
  await getButton(page, 'Link a transaction').click();
  await getButton(page, /905 Alder Court/).click();
  await getButton(page, /905 Alder Court.*Gross/).click();

  await expect(page).toHaveURL(new RegExp(`/transactions/${transactionId}`));
});

test('turning commissions off closes the screen and removes its tile', async ({ page }) => {
  const { admin, agent } = await createBrokerage();
  const socketConnection = waitForSocketConnection(page);
  await openApp(page, agent, '/commissions');
  await socketConnection;
  await expect(getVisibleText(page, 'No commissions yet')).toBeVisible();

  await callApi(admin, 'PATCH', '/admin/features', { commissions: false });

  await expect(getButton(page, /^Roster/)).toBeVisible();
  await expect(getVisibleText(page, /commission/i)).toHaveCount(0);
});
