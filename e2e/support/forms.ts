import type { Page } from '@playwright/test';

import type { LibraryFormPage, OfferDraft } from '@/api/generated/api.schemas';

import { getButton } from './app';
import { callApi, type Member } from './brokerages';

/** Returns a one-page PDF with two text fields. */
function buildFillablePdf(): Buffer {
  const content = 'BT /F1 12 Tf 72 700 Td (Buyer) Tj 0 -60 Td (Signature) Tj ET';
  const buildField = (name: string, bottom: number) =>
    `<< /Type /Annot /Subtype /Widget /FT /Tx /T (${name}) /F 4 /Rect [140 ${bottom} 440 ${bottom + 18}] >>`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [5 0 R 6 0 R] >> >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Annots [5 0 R 6 0 R] ' +
      '/Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    buildField('buyer', 696),
    buildField('signature', 636),
  ];
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + offsetTable + trailer);
}

/** Uploads a form from the library screen, and waits for its own screen. */
export async function uploadForm(page: Page, name: string, buffer = buildFillablePdf()): Promise<void> {
  await getButton(page, 'Add a form').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose a/).click();
  await (await fileChooser).setFiles({ name: `${name}.pdf`, mimeType: 'application/pdf', buffer });
  await getButton(page, 'Upload').click();
  await getButton(page, 'Turn on').waitFor();
}

export async function findFormPath(admin: Member, title: string): Promise<string> {
  const { items } = await callApi<LibraryFormPage>(admin, 'GET', '/forms');
  return `/admin/forms/${items.find((form) => form.title === title)?.id}`;
}

/** Returns the writer's path for an offer that lacks only the answers of the seeded Wisconsin contract. */
export async function createWisconsinOffer(agent: Member): Promise<string> {
  const { id, terms, draftRevision } = await callApi<OfferDraft>(agent, 'POST', '/offers', {});
  await callApi(agent, 'PUT', `/offers/${id}/draft`, {
    draftRevision,
    terms: {
      ...terms,
      buyers: [{ name: 'Linh Nguyễn' }],
      property: { address: '12 Bluff Road', city: 'Hudson', stateCode: 'WI', yearBuilt: 1994 },
      priceCents: 410_000_00,
      earnestCents: 4_000_00,
    },
  });
  return `/offer-writer/${id}`;
}
