import { expect, test } from '@playwright/test';

import {
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  type Member,
  openApp,
  waitForEmail,
} from '../support';
import {
  createTransaction,
  drawSignature,
  makePdf,
  openSigningLink,
  signInPerson,
  uploadDocument,
} from '../support/documents';

interface Draft {
  id: string;
  terms: object;
  draftRevision: number;
  findings: { code: string }[];
}

async function generateOffer(agent: Member, buyers: { name: string; email: string }[]): Promise<string> {
  const { id, terms, draftRevision } = await callApi<Draft>(agent, 'POST', '/offers', {
    mlsNumber: '6412087',
  });
  const draft = await callApi<Draft>(agent, 'PUT', `/offers/${id}/draft`, {
    terms: { ...terms, buyers },
    draftRevision,
  });
  await callApi(agent, 'POST', `/offers/${id}/versions`, {
    acknowledgedWarningCodes: draft.findings.map(({ code }) => code),
  });
  return id;
}

test('two buyers sign an offer, one by link, and the signed packet reaches the listing agent', async ({
  page,
}) => {
  const { agent, domain } = await createBrokerage();
  const [linhEmail, seanEmail, listingAgentEmail] = [`linh@${domain}`, `sean@${domain}`, `dana@${domain}`];
  const offerId = await generateOffer(agent, [
    { name: 'Linh Nguyễn', email: linhEmail },
    { name: 'Sean O’Connor', email: seanEmail },
  ]);
  await openApp(page, agent, `/offers/${offerId}`);
  await getButton(page, 'Get signatures').click();
  await page.getByRole('radio', { name: 'In person' }).first().click();
  await getButton(page, 'Next: where they sign').click();
  await getButton(page, 'Send for signing').click();
  await signInPerson(page);
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Waiting for Sean O’Connor.')).toBeVisible();

  const signingPage = await openSigningLink(page, seanEmail);
  await expect(signingPage.getByRole('img', { name: /^Page 1 of/ })).toHaveJSProperty('naturalHeight', 1980);
  await signingPage.getByRole('checkbox', { name: /I agree/ }).check();
  await drawSignature(signingPage.getByRole('img', { name: 'Draw your signature here' }));
  await getButton(signingPage, 'Sign document').click();
  await expect(signingPage.getByRole('heading', { name: 'You’ve signed. Thank you.' })).toBeVisible();
  await expect(signingPage.locator('img')).toHaveCount(0);
  await signingPage.close();

  await expect(getButton(page, 'View signed copy')).toBeVisible();
  await getButton(page, /^Send/).click();
  await getInput(page, 'Listing agent’s email').fill(listingAgentEmail);
  await getButton(page.getByRole('dialog'), /^Send/).click();

  const [sentPacket] = (await waitForEmail(listingAgentEmail, /^Offer on/)).attachments;
  for (const buyerEmail of [linhEmail, seanEmail]) {
    const [signedCopy] = (await waitForEmail(buyerEmail, /^Signed/)).attachments;
    expect(signedCopy?.size).toBe(sentPacket?.size ?? 'no attachment');
  }
});

test('a buyer signs a disclosure where the agent put the box, and the signed copy is filed', async ({
  page,
}) => {
  const { agent } = await createBrokerage();
  const transactionId = await createTransaction(agent, '905 Alder Court');
  await callApi(agent, 'POST', `/transactions/${transactionId}/parties`, {
    role: 'buyer',
    name: 'Hodan Ali',
  });
  const documentId = await uploadDocument(
    agent,
    transactionId,
    'Disclosure',
    await makePdf(page, 'Disclosure'),
  );
  await openApp(page, agent, `/transactions/${transactionId}?tab=documents`);
  await getButton(page, /^Disclosure/).click();
  await getButton(page, 'Get signatures').click();
  await getButton(page, 'Next: where they sign').click();

  const documentPage = page.getByTestId('page-1');
  const { width = 0, height = 0 } = (await documentPage.boundingBox()) ?? {};
  const signatureBox = getButton(page, 'Remove: Signature of Hodan Ali on page 1');
  await documentPage.click({ position: { x: width * 0.7, y: height * 0.2 } });
  await signatureBox.click();
  await expect(signatureBox).toHaveCount(0);
  await documentPage.click({ position: { x: width * 0.5, y: height * 0.4 } });
  await signatureBox.dragTo(documentPage, { targetPosition: { x: width * 0.3, y: height * 0.6 }, steps: 60 });
  await getButton(page, 'Start signing').click();
  await signInPerson(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Go back').click();

  await expect(getButton(page, /^Disclosure \(signed\) 2 pages · Signed/)).toBeVisible();
  expect(
    await callApi(agent, 'GET', `/signature-subject?subjectType=document&subjectId=${documentId}`),
  ).toMatchObject({
    latestRequest: {
      signers: [{ positions: [{ left: expect.closeTo(0.16, 1), top: expect.closeTo(0.584, 1) }] }],
    },
  });
});
