import { type Page, test } from '@playwright/test';

import {
  callApi,
  captureScreen,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
} from '../support';
import {
  chooseFile,
  createTransaction,
  drawSignature,
  makePhoto,
  openSigningLink,
} from '../support/documents';

async function openSeededDocuments(page: Page) {
  const brokerage = await createBrokerage({ sampleData: true });
  const { items } = await callApi<{ items: { id: string }[] }>(
    brokerage.agent,
    'GET',
    '/transactions?search=Linden',
  );
  await openApp(page, brokerage.agent, `/transactions/${items[0]?.id}?tab=documents`);
  await getButton(page, /^Inspection report/).waitFor();
  return brokerage;
}

test('documents', async ({ page }) => {
  const { agent } = await openSeededDocuments(page);
  await captureScreen(page, 'documents/tab');
  await getButton(page, 'More actions for Inspection report').click();
  await captureScreen(page, 'documents/menu');
  await getButton(page, 'Close').click();
  await getButton(page, /^Inspection report/).click();
  await page.getByRole('img', { name: 'Page 1 of 1' }).waitFor();
  await captureScreen(page, 'documents/viewer');
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'documents/viewer-zoomed');

  await openApp(page, agent, `/transactions/${await createTransaction(agent, '12 Mill Road')}?tab=documents`);
  await getVisibleText(page, 'No documents yet').waitFor();
  await captureScreen(page, 'documents/empty');
  await getButton(page, 'Add document').click();
  await captureScreen(page, 'documents/sources');
  await chooseFile(getButton(page, /Choose a file/), {
    name: 'Addendum.docx',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK'),
  });
  await getButton(page, 'Upload').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'documents/refused');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add document').click();
  await chooseFile(getButton(page, /Scan with the camera/), await makePhoto(page, 'Sewer line report'));
  await chooseFile(getButton(page, 'Add a page'), await makePhoto(page, 'Findings'));
  await getVisibleText(page, 'Page 2').waitFor();
  await captureScreen(page, 'documents/scanned-pages');
});

for (const [directory, width, height] of [
  ['signatures', 390, 844],
  ['signatures-narrow', 320, 640],
] as const) {
  test(directory, async ({ page }) => {
    await page.setViewportSize({ width, height });
    const { domain } = await openSeededDocuments(page);
    await getButton(page, /^Inspection report/).click();
    await getButton(page, 'Get signatures').click();
    await page.getByRole('radio', { name: 'In person' }).first().click();
    await captureScreen(page, `${directory}/1-signers`);
    await getInput(page, 'Email of Eli Castellan').fill(`eli@${domain}`);
    await getInput(page, 'Note in the email (optional)').fill(
      'Please read the plumbing note before you sign.',
    );
    await getButton(page, 'Next: where they sign').click();

    const documentPage = page.getByTestId('page-1');
    const pageBox = (await documentPage.boundingBox()) ?? { width: 0, height: 0 };
    for (const [signerName, top] of [
      ['Nora Castellan', 0.705],
      ['Eli Castellan', 0.793],
    ] as const) {
      await page.getByRole('radio', { name: signerName }).click();
      for (const [kind, left] of [
        ['Initials', 0.5],
        ['Date', 0.7],
        ['Signature', 0.27],
      ] as const) {
        await page.getByRole('radio', { name: kind }).click();
        await documentPage.click({ position: { x: pageBox.width * left, y: pageBox.height * top } });
      }
    }
    await captureScreen(page, `${directory}/2-positions`);
    await getButton(page, 'Send for signing').click();

    await page.getByRole('switch', { name: /I agree/ }).check();
    await captureScreen(page, `${directory}/3-consent`);
    await getButton(page, 'Next: read the document').click();
    await page.getByRole('img', { name: /^Signature of Nora/ }).waitFor();
    await captureScreen(page, `${directory}/4-read`);
    await getButton(page, 'Next: sign').click();
    await drawSignature(page.getByRole('img', { name: 'Draw your signature here' }));
    await getButton(page, 'Sign document').click();
    await getVisibleText(page, 'Add your initials.').waitFor();
    await captureScreen(page, `${directory}/5-sign`);
    await page.getByRole('radio', { name: 'Type' }).last().click();
    await getInput(page, 'Type your initials').fill('NC');
    await getButton(page, 'Sign document').click();
    await getButton(page, 'Done').waitFor();
    await captureScreen(page, `${directory}/6-signed`);
    await getButton(page, 'Done').click();
    await getButton(page, '1 of 2 signed').click();
    await getVisibleText(page, 'Waiting for Eli Castellan.').waitFor();
    await captureScreen(page, `${directory}/7-status`);

    const signingPage = await openSigningLink(page, `eli@${domain}`);
    await signingPage.setViewportSize({ width, height });
    await captureScreen(signingPage, `${directory}/8-link-page`);
    await signingPage.getByRole('checkbox', { name: /I agree/ }).check();
    await signingPage.getByRole('radio', { name: 'Type' }).first().check();
    await getInput(signingPage, 'Type your full name').fill('Eli Castellan');
    await drawSignature(signingPage.getByRole('img', { name: 'Draw your initials here' }));
    await captureScreen(signingPage, `${directory}/9-link-form`);
    await getButton(signingPage, 'Sign document').click();
    await signingPage.getByRole('heading', { name: /You’ve signed/ }).waitFor();
    await captureScreen(signingPage, `${directory}/10-link-used`);
    await signingPage.close();

    await getButton(page, 'View signed copy').waitFor();
    await captureScreen(page, `${directory}/11-completed`);
    await getButton(page, 'View signed copy').click();
    await page.getByRole('img', { name: 'Page 1 of 2' }).waitFor();
    await captureScreen(page, `${directory}/12-signed-copy`);
  });
}
