import type { Locator, Page } from '@playwright/test';

import { API_URL } from '../environment';
import type { Member } from './brokerages';

/** Opens `path` in the preview, signed in as `member` or signed out. Storage from earlier in the test stays. */
export async function openApp(page: Page, member: Member | null, path = '/'): Promise<void> {
  const login = member && {
    userId: member.id,
    accessToken: member.accessToken,
    refreshToken: member.refreshToken,
  };
  await page.goto('/metadata.json');
  await page.evaluate(
    ({ apiUrl, loginJson }) => {
      localStorage.setItem('preview.apiUrl', apiUrl);
      localStorage.setItem('secure.login.v1', loginJson);
    },
    { apiUrl: API_URL, loginJson: JSON.stringify(login) },
  );
  await page.goto(path);
}

/** Cuts the app off from the API, as airplane mode does. The page can still be reloaded, as a cold start. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);
  await page.evaluate((value) => {
    localStorage.setItem('preview.isOffline', String(value));
    dispatchEvent(new Event(value ? 'offline' : 'online'));
  }, isOffline);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** Sets a `DateField` by its label, or a part of an `InstantField` by `<label> date` or `<label> time`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  const picker = page.getByLabel(`${label} picker`);
  await picker.fill(value);
  await picker.press('Enter');
}

/** Presses a button of the stand-in for the system's alert. */
export async function answerAlert(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole('alertdialog'), buttonName).click();
}
