import type { Page } from '@playwright/test';

import { getButton, getInput } from './app';
import { chooseFile, type TestFile } from './documents';

export function buildTextFile(name: string, lines: string[]): TestFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(`${lines.join('\r\n')}\r\n`) };
}

export async function checkNumber(page: Page, phone: string): Promise<void> {
  await getInput(page, 'Phone number').fill(phone);
  await getButton(page, 'Check number').click();
}

export async function uploadRegistryFile(page: Page, lines: string[]): Promise<void> {
  await chooseFile(getButton(page, 'Upload a registry file'), buildTextFile('full_list.txt', lines));
}
