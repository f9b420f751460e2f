import type { Page } from '@playwright/test';

import { getButton, getInput, pickDateTime } from './app';
import { addCalendarDays, getToday } from '../../src/lib/dates';

export const OFFICE_TIMEZONE = 'America/Chicago';

export function getOfficeDate(dayOffset: number): string {
  return addCalendarDays(getToday(OFFICE_TIMEZONE), dayOffset);
}

/** Opens the new deadline sheet on a transaction's screen and fills it in, without saving. */
export async function fillNewDeadline(page: Page, title: string, dueOn: string): Promise<void> {
  await getButton(page, 'Add deadline').click();
  await getInput(page, 'Title').fill(title);
  await pickDateTime(page, 'Due date', dueOn);
}
