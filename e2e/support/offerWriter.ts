import type { Page } from '@playwright/test';

import { getButton, getInput, openApp } from './app';
import type { Member } from './brokerages';

export const LISTED_MLS_NUMBER = '6412087';
export const SLOW_MLS_NUMBER = '6412900';
export const UNREACHABLE_MLS_NUMBER = '6412999';

/** Opens the writer's first step for `mlsNumber`, and returns the offer's ID. */
export async function startOffer(page: Page, member: Member, mlsNumber: string): Promise<string> {
  await openApp(page, member, '/offer-writer');
  await getInput(page, 'MLS number').fill(mlsNumber);
  await getButton(page, 'Start the offer').click();
  await page.waitForURL(/offer-writer\/[\w-]+/);
  await getButton(page, /^Next: /).waitFor();
  return new URL(page.url()).pathname.replace('/offer-writer/', '');
}

/** Presses the primary button until the step with `title` is open. */
export async function advanceToStep(page: Page, title: string): Promise<void> {
  const nextButton = getButton(page, /^(Next: |Review offer)/);
  const finalLabel = title === 'Review' ? 'Review offer' : `Next: ${title.toLowerCase()}`;
  let label: string;
  do {
    label = await nextButton.innerText();
    await nextButton.click();
  } while (label !== finalLabel);
}
