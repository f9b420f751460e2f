import { expect, test } from '@playwright/test';

import { API_URL } from '../environment';
import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';
import { chooseRoster } from '../support/memberImport';
import { expectSignedIn, openEmailedLink, visitProvider, waitForSocketConnection } from '../support/signIn';

test('a member imported from a spreadsheet joins through the invitation', async ({ page }) => {
  const { admin, domain } = await createBrokerage();
  await openApp(page, admin, '/admin/members/import');
  await chooseRoster(page, ['Name,Email', `Ann Lee,ann@${domain}`, 'Bo Park,bo@other.example']);
  await expect(getVisibleText(page, `Email: Use an email that ends in @${domain}.`)).toBeVisible();
  await getButton(page, 'Invite 1 person').click();

  await openEmailedLink(page, `ann@${domain}`, /^Join/);
  await page.getByLabel('New password').fill('maple syrup on the porch');
  await getButton(page, 'Save and sign in').click();

  await expectSignedIn(page);
});

test('an admin connects, tests and enforces single sign-on', async ({ page }) => {
  const { admin, agent } = await createBrokerage();
  await openApp(page, admin, '/admin/sso');
  await getButton(page, 'Connect your provider').click();
  await getInput(page, 'Issuer URL').fill(`${API_URL}/dev/oauth`);
  await getInput(page, 'Client ID').fill('dormer');
  await page.getByLabel('Client secret').fill('dormer-dev-client-secret');
  await getButton(page, 'Save').click();

  await visitProvider(page, 'Run a test sign-in', admin.email);
  await getButton(page, 'Turn on for everyone').click();
  await answerAlert(page, 'Turn on');

  await expect(getButton(page, 'Turn off')).toBeVisible();
  expect(await callApi(null, 'POST', '/auth/lookup', { email: agent.email })).toMatchObject({ mode: 'sso' });
});

test('deactivation signs the member out at once and hands over their transaction', async ({
  page,
  browser,
}) => {
  const { admin, agent, newAgent } = await createBrokerage();
  await callApi(agent, 'POST', '/transactions', {
    address: '77 Harbor Lane',
    side: 'buyer',
    priceCents: 40_000_000,
  });
  const agentPage = await browser.newPage();
  const socketConnection = waitForSocketConnection(agentPage);
  await openApp(agentPage, agent);
  await socketConnection;
  await openApp(page, admin, `/admin/members/${agent.id}`);

  await getButton(page, /^Deactivate/).click();
  await getButton(page, new RegExp(newAgent.name)).click();
  await getButton(page, 'Deactivate and reassign').click();
  await answerAlert(page, 'Deactivate');

  await expect(getInput(agentPage, 'Work email')).toBeVisible();
  expect(await callApi(newAgent, 'GET', '/transactions')).toMatchObject({
    items: [{ address: '77 Harbor Lane' }],
  });
  await agentPage.close();
});
