import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { getButton, getInput, openApp } from './app';
import type { Member } from './brokerages';
import { waitForEmail } from './mail';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await openApp(page, null);
  await getInput(page, 'Work email').fill(email);
  await getButton(page, 'Continue').click();
}

export async function submitPassword(page: Page, member: Member): Promise<void> {
  await submitEmail(page, member.email);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await getButton(page, 'Sign in').click();
}

export async function typeCode(page: Page, code: string): Promise<void> {
  await getInput(page, 'Code digit').first().click();
  await page.keyboard.type(code, { delay: 50 });
}

export async function typeEmailedCode(page: Page, email: string): Promise<void> {
  await typeCode(page, (await waitForEmail(email, /Dormer code/)).subject.slice(0, 6));
}

export async function expectSignedIn(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Follows the link of an invitation or password reset into the app, signed out. */
export async function openEmailedLink(page: Page, email: string, subjectPattern: RegExp): Promise<void> {
  const { text } = await waitForEmail(email, subjectPattern);
  await openApp(page, null);
  await page.goto(String(/http\S+\/account-links\/\S+/.exec(text)));
  await page.getByRole('link', { name: 'Open Dormer' }).click();
}

/** Presses `buttonName`, and signs in as `email` in the development provider's window. */
export async function visitProvider(
  page: Page,
  buttonName: string,
  email: string,
  protocol = 'oidc',
): Promise<void> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), getButton(page, buttonName).click()]);
  await getInput(popup, 'Work email').fill(email);
  await getButton(popup, 'Sign in').click({ noWaitAfter: true });
  if (protocol === 'saml') await getButton(popup, 'Return to Dormer').click({ noWaitAfter: true });
}

/** Gives the page Chromium's virtual authenticator, which verifies its user without asking. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Returns the code that an authenticator app shows `stepOffset` 30-second steps from now. */
export function generateAuthenticatorCode(secret: string, stepOffset = 0): string {
  const script =
    'import pyotp, sys, time; print(pyotp.TOTP(sys.argv[1]).at(time.time() + 30 * int(sys.argv[2])))';
  return execFileSync('server/.venv/bin/python', ['-c', script, secret, String(stepOffset)], {
    encoding: 'utf8',
  }).trim();
}

/** Resolves when the server admits the page's next socket. Call it before opening the app. */
export function waitForSocketConnection(page: Page): Promise<void> {
  // Engine.IO's message type, then Socket.IO's connect type.
  const CONNECT_PACKET_PREFIX = '40';
  return new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(CONNECT_PACKET_PREFIX)) resolve();
      }),
    );
  });
}
