import type { Page } from '@playwright/test';

import { getButton } from './app';
import { chooseFile } from './documents';

/** Uploads a CSV file of `rows`, under the usual headings, on the accounting screen. */
export function uploadExport(page: Page, rows: string[]): Promise<void> {
  const lines = ['ID,Agent email,Address,Status,Gross,Agent net,Expected date', ...rows];
  const file = { name: 'commissions.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  return chooseFile(getButton(page, 'Upload an export'), file);
}
