import { expect, type Page } from '@playwright/test';

const THEME_SETTLE_MS = 300;

/** Saves the screen in both themes, as `screenshots/<name>.<theme>.png`, once nothing is loading. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}): Promise<void> {
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || !image.checkVisibility()),
  );
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
  }
}
