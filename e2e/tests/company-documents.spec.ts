import { expect, test } from '@playwright/test';

import { callApi, createBrokerage, getButton, getInput, openApp } from '../support';

test('acceptance 9: a folder restricted to admins is not listed for an agent', async ({ page }) => {
  const { admin, agent } = await createBrokerage();
  await callApi(admin, 'POST', '/folders', { name: 'Policies' });
  await openApp(page, admin, '/company-documents');
  await getButton(page, 'New folder').click();
  await getInput(page, 'Name').fill('Broker records');
  await page.getByRole('radio', { name: 'Admins only' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Broker records/)).toBeVisible();

  await openApp(page, agent, '/office');
  await getButton(page, /^Documents/).click();

  await expect(getButton(page, 'Policies')).toBeVisible();
  await expect(page.getByText('Broker records')).toHaveCount(0);
});
