import { expect, test } from '@playwright/test';

import { callApi, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';
import {
  addVirtualAuthenticator,
  expectSignedIn,
  generateAuthenticatorCode,
  openEmailedLink,
  submitEmail,
  submitPassword,
  typeCode,
  typeEmailedCode,
  visitProvider,
  waitForSocketConnection,
} from '../support/signIn';

test('signs in with a password and an emailed code', async ({ page }) => {
  const { agent } = await createBrokerage();

  await submitPassword(page, agent);
  await typeEmailedCode(page, agent.email);

  await expectSignedIn(page);
});

test('enrols an authenticator after a fresh sign-in, and signs in with its code', async ({ page }) => {
  const { agent } = await createBrokerage();
  await callApi(null, 'DELETE', `/dev/users/${agent.id}/fresh-sign-in`);
  await openApp(page, agent, '/profile/authenticator');
  await getButton(page, 'Set up').click();
  await page.getByLabel('Password', { exact: true }).fill(agent.password);
  await getButton(page, 'Continue').click();
  await typeEmailedCode(page, agent.email);
  const secret = (await getVisibleText(page, /^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await getInput(page, 'Six-digit code').fill(generateAuthenticatorCode(secret));
  await getButton(page, 'Turn on').click();
  await getVisibleText(page, 'Save these somewhere safe').waitFor();

  await submitPassword(page, agent);
  await typeCode(page, generateAuthenticatorCode(secret, 1));

  await expectSignedIn(page);
});

test('signs in with a password and a recovery code', async ({ page }) => {
  const { agent } = await createBrokerage();
  const { codes } = await callApi<{ codes: [string] }>(agent, 'POST', '/auth/recovery-codes');

  await submitPassword(page, agent);
  await getButton(page, 'Use a recovery code').click();
  await getInput(page, 'Recovery code').fill(codes[0]);
  await getButton(page, 'Use this code').click();

  await expectSignedIn(page);
});

test('adds a passkey and signs in with it', async ({ page }) => {
  const { agent } = await createBrokerage();
  await addVirtualAuthenticator(page);
  await openApp(page, agent, '/profile/security');
  await getButton(page, 'Add a passkey').click();
  await getVisibleText(page, 'Browser preview').waitFor();

  await openApp(page, null);
  await getButton(page, 'Use a passkey').click();

  await expectSignedIn(page);
});

for (const protocol of ['oidc', 'oauth2', 'saml']) {
  test(`signs in by ${protocol}`, async ({ page }) => {
    const { id, agent } = await createBrokerage();
    await callApi(null, 'PUT', `/dev/brokerages/${id}/sso/${protocol}`);

    await submitEmail(page, agent.email);
    await visitProvider(page, 'Use my work account', agent.email, protocol);

    await expectSignedIn(page);
  });
}

test('resets a password with the emailed link and a recovery code', async ({ page }) => {
  const { agent } = await createBrokerage();
  const { codes } = await callApi<{ codes: [string] }>(agent, 'POST', '/auth/recovery-codes');
  await submitEmail(page, agent.email);
  await getButton(page, 'Forgot it, or never set one?').click();

  await openEmailedLink(page, agent.email, /Reset your/);
  await page.getByLabel('New password').fill('maple syrup on the porch');
  await getInput(page, 'Recovery code').fill(codes[0]);
  await getButton(page, 'Save and sign in').click();

  await expectSignedIn(page);
});

test('acceptance 12: an inactive subscription blocks sign-in and loads no data', async ({ page }) => {
  const { id, agent } = await createBrokerage();
  await callApi(null, 'DELETE', `/dev/brokerages/${id}/subscription`);

  await submitEmail(page, agent.email);

  await expect(getVisibleText(page, 'Your brokerage does not use the app')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a subscription that ends leaves a signed-in member only Sign out', async ({ page }) => {
  const { id, agent } = await createBrokerage();
  const socketConnection = waitForSocketConnection(page);
  await openApp(page, agent);
  await expectSignedIn(page);
  await socketConnection;

  await callApi(null, 'DELETE', `/dev/brokerages/${id}/subscription`);

  await expect(getVisibleText(page, 'Your brokerage’s subscription is inactive')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Sign out']);
});
