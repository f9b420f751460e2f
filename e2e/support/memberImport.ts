import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Chooses a CSV file of `lines` on the import screen. */
export async function chooseRoster(page: Page, lines: string[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
