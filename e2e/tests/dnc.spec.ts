import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';
import { buildTextFile, checkNumber, uploadRegistryFile } from '../support/dnc';
import { chooseFile } from '../support/documents';

test('acceptance 7: a number on the internal list checks as internal and appears in history', async ({
  page,
}) => {
  const { agent, staff } = await createBrokerage();
  await openApp(page, staff, '/admin/dnc/internal-list');
  await getButton(page, 'Add a number').click();
  await getInput(page, 'Number').fill('612-555-0142');
  await getInput(page, 'Reason').fill('Asked us to stop');
  await getButton(page, 'Add number').click();
  await expect(getButton(page, /\(612\) 555-0142/)).toBeVisible();

  await openApp(page, agent, '/office');
  await getButton(page, /^Do Not Call/).click();
  await checkNumber(page, '+1 612.555.0142');

  await expect(getVisibleText(page, 'It’s on your brokerage’s internal list.')).toBeVisible();
  await expect(getVisibleText(page, /^Internal$/)).toBeVisible();
  await openApp(page, staff, '/admin/dnc/history');
  await expect(getVisibleText(page, '(612) 555-0142')).toBeVisible();
  await expect(getVisibleText(page, agent.name)).toBeVisible();
});

test('an uploaded list answers checks, and a shorter one waits for confirmation', async ({ page }) => {
  const { agent, staff } = await createBrokerage();
  const checkResult = () => callApi(agent, 'POST', '/dnc/checks', { phone: '7035550102' });
  await openApp(page, staff, '/office');
  await getButton(page, /^Update national list/).click();

  await uploadRegistryFile(page, ['703,5550100', '703,5550102']);
  await expect(getVisibleText(page, 'Imported 2 numbers in 1 area code')).toBeVisible();
  await uploadRegistryFile(page, ['703,5550100']);
  await expect(getVisibleText(page, 'would drop from 2 numbers to 1')).toBeVisible();
  expect(await checkResult()).toMatchObject({ result: 'national' });

  await getButton(page, 'Replace it anyway').click();
  await expect(getVisibleText(page, 'Imported 1 number in 1 area code')).toBeVisible();
  expect(await checkResult()).toMatchObject({ result: 'clear' });
});

test('staff import an internal list, remove an entry and export the rest', async ({ page }) => {
  const { staff } = await createBrokerage();
  await openApp(page, staff, '/admin/dnc/internal-list');
  const file = buildTextFile('list.csv', ['Phone,Notes', '612-555-0100,=1+1', '612-555-0101,Moved']);
  await chooseFile(getButton(page, 'Import a list'), file);

  await getButton(page, /555-0101/).click();
  await getButton(page, 'Remove from list').click();
  await answerAlert(page, 'Remove');
  await expect(getVisibleText(page, '555-0101')).toHaveCount(0);
  await getButton(page, 'Import or export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export as CSV').click(),
  ]);

  const rows = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(rows.slice(1)).toEqual([expect.stringContaining(`"(612) 555-0100","'=1+1"`)]);
});
