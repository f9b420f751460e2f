import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from '../environment';
import { getButton, getVisibleText } from './app';
import { callApi, type Member } from './brokerages';
import { waitForEmail } from './mail';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function renderHtml(page: Page, html: string, capture: (blankPage: Page) => Promise<Buffer>) {
  const blankPage = await page.context().newPage();
  await blankPage.setContent(`<body style="margin:12%;font:16px sans-serif">${html}</body>`);
  const buffer = await capture(blankPage);
  await blankPage.close();
  return buffer;
}

export async function makePdf(page: Page, title: string, pageCount = 1): Promise<TestFile> {
  const html = `<h1 style="break-before:page">${title}</h1>`.repeat(pageCount);
  const buffer = await renderHtml(page, html, (blankPage) => blankPage.pdf());
  return { name: `${title}.pdf`, mimeType: 'application/pdf', buffer };
}

export async function makePhoto(page: Page, text: string): Promise<TestFile> {
  const buffer = await renderHtml(page, `<h1 style="margin-top:70%">${text}</h1>`, (blankPage) =>
    blankPage.screenshot({ type: 'jpeg' }),
  );
  return { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses `button`, and answers the picker or camera that it opens with `file`. */
export async function chooseFile(button: Locator, file: TestFile): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export async function createTransaction(member: Member, address: string): Promise<string> {
  const body = { address, side: 'buyer', priceCents: 389_000_00 };
  return (await callApi<{ id: string }>(member, 'POST', '/transactions', body)).id;
}

export async function uploadDocument(member: Member, transactionId: string, name: string, file: TestFile) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(file.buffer)]), file.name);
  const response = await fetch(
    `${API_URL}/transactions/${transactionId}/documents?name=${encodeURIComponent(name)}`,
    {
      method: 'POST',
      headers: { Authorization: `Bearer ${member.accessToken}` },
      body,
    },
  );
  expect(response.status).toBe(201);
  const document: { id: string } = await response.json();
  return document.id;
}

export async function drawSignature(pad: Locator): Promise<void> {
  await pad.hover({ position: { x: 40, y: 80 } });
  const { mouse } = pad.page();
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await mouse.down();
  for (let step = 1; step <= 40; step++) {
    await mouse.move(
      x + 30 + step * 5 + 14 * Math.cos(step * 0.8),
      y + 70 + (36 - step / 2) * Math.sin(step * 0.8),
    );
  }
  await mouse.up();
}

/** Goes through the steps that follow "Sign here", up to the thank-you screen. */
export async function signInPerson(page: Page): Promise<void> {
  await page.getByRole('switch', { name: /I agree/ }).check();
  await getButton(page, 'Next: read the document').click();
  await getButton(page, 'Next: sign').click();
  await drawSignature(page.getByRole('img', { name: 'Draw your signature here' }));
  await getButton(page, 'Sign document').click();
  await expect(getVisibleText(page, 'You’ve signed. Thank you.')).toBeVisible();
}

/** Opens the link that was emailed to `email`, in a new tab. */
export async function openSigningLink(page: Page, email: string): Promise<Page> {
  const { text } = await waitForEmail(email, /^Please sign/);
  const signingPage = await page.context().newPage();
  await signingPage.goto(/http\S+\/public\/signing\/\S+/.exec(text)?.[0] ?? 'about:blank');
  return signingPage;
}
