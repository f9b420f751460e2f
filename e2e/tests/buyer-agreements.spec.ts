import { expect, test } from '@playwright/test';

import { createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';

test('an agent writes a buyer agreement, corrects it and finds it in the list', async ({ page }) => {
  const { agent } = await createBrokerage();
  await openApp(page, agent, '/buyer-agreements');
  await getButton(page, 'Write an agreement').click();
  await getInput(page, 'Full name').fill('Linh O’Connor');
  await getInput(page, 'Rate').fill('25');
  await getButton(page, 'Create agreement').click();
  await expect(getVisibleText(page, 'Enter a rate between 0% and 10%.')).toBeVisible();

  await getInput(page, 'Rate').fill('2.5');
  await getButton(page, 'Create agreement').click();
  await expect(getButton(page, 'Get signatures')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit').click();
  await getInput(page, 'Rate').fill('2.7');
  await getButton(page, 'Save changes').click();
  await expect(getVisibleText(page, '2 pages')).toBeVisible();

  await getButton(page, 'Go back').click();
  await expect(getButton(page, /Linh O’Connor.*2\.7%.*Not signed/)).toBeVisible();
});
