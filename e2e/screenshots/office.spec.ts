import { test } from '@playwright/test';

import { captureScreen, createBrokerage, getButton, getInput, getVisibleText, openApp } from '../support';

test('office, company documents and resources', async ({ page }) => {
  const { admin } = await createBrokerage({ sampleData: true });
  await openApp(page, admin, '/office');
  await getVisibleText(page, 'Admin settings').waitFor();
  await captureScreen(page, 'office/admin');

  await getButton(page, /^Documents/).click();
  await getButton(page, 'Policies').waitFor();
  await captureScreen(page, 'office/documents');
  await getButton(page, 'Policies').click();
  await getVisibleText(page, 'Agent handbook').waitFor();
  await captureScreen(page, 'office/folder');
  await getInput(page, 'Search all documents').fill('list');
  await getVisibleText(page, 'New listing checklist').waitFor();
  await captureScreen(page, 'office/document-search');
  await getButton(page, 'Edit folder').click();
  await captureScreen(page, 'office/edit-folder');

  await openApp(page, admin, '/resources');
  await getVisibleText(page, 'MLS portal').waitFor();
  await captureScreen(page, 'office/resources');
  await getButton(page, 'Edit links').click();
  await captureScreen(page, 'office/edit-resources');
  await getButton(page, /^MLS portal/).click();
  await captureScreen(page, 'office/edit-resource');
});
