import { test } from '@playwright/test';

import {
  callApi,
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';
import {
  addVirtualAuthenticator,
  generateAuthenticatorCode,
  openEmailedLink,
  submitEmail,
  submitPassword,
} from '../support/signIn';

test('profile and security', async ({ page }) => {
  const { agent } = await createBrokerage();
  await addVirtualAuthenticator(page);
  const captureAt = async (text: string, name: string) => {
    await getVisibleText(page, text).first().waitFor();
    await captureScreen(page, `profile/${name}`);
  };

  await openApp(page, agent, '/profile');
  await captureAt('Appearance', 'profile');
  await getButton(page, 'Change photo').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a photo').click(),
  ]);
  await chooser.setFiles('assets/icon.png');
  await captureAt('Photo saved', 'photo');
  await getButton(page, /Your details/).click();
  await captureAt('License number', 'details');
  await getButton(page, 'Go back').click();
  await getButton(page, /Emergency contact/).click();
  await captureAt('Only you can see', 'emergency-contact');
  await getButton(page, 'Go back').click();
  await getButton(page, /^Security/).click();
  await captureAt('Nothing to type', 'security-empty');
  await getButton(page, /Authenticator app/).click();
  await captureAt('Get codes without email', 'authenticator');
  await getButton(page, 'Set up').click();
  await captureAt('Setup key', 'authenticator-setup');
  const secret = (await getVisibleText(page, /^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await getInput(page, 'Six-digit code').fill(generateAuthenticatorCode(secret));
  await getButton(page, 'Turn on').click();
  await captureAt('Save these somewhere safe', 'recovery-codes');
  await getButton(page, 'I’ve saved them').click();
  await getButton(page, 'Add a passkey').click();
  await captureAt('Browser preview', 'security');
  await callApi(null, 'DELETE', `/dev/users/${agent.id}/fresh-sign-in`);
  await getButton(page, /Browser preview/).click();
  await captureAt('Remove passkey', 'passkey');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add a passkey').click();
  await captureAt('Confirm it’s you', 'fresh-sign-in');

  await submitPassword(page, agent);
  await captureAt('Open your authenticator app', 'sign-in-authenticator');
  await getButton(page, 'Use a recovery code').click();
  await captureAt('works once', 'sign-in-recovery-code');
  await submitEmail(page, agent.email);
  await getButton(page, 'Forgot it, or never set one?').click();
  await captureAt('a link is on its way', 'reset-requested');
  await openEmailedLink(page, agent.email, /Reset your/);
  await page.getByRole('radio', { name: 'Authenticator' }).click();
  await captureAt('Six-digit code', 'reset');
  await openApp(page, null);
  await getButton(page, 'Use a passkey').click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.goto('/profile/devices');
  await captureAt('This phone', 'devices');
});
