import { expect, type Page, test } from '@playwright/test';

import type { Deadline, OfferDetail, OfferDraft } from '@/api/generated/api.schemas';
import { addCalendarDays, getCalendarDate, getToday } from '@/lib/dates';

import {
  answerAlert,
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  type Member,
  openApp,
  pickDateTime,
  waitForEmail,
} from '../support';
import { chooseFile, makePdf } from '../support/documents';
import { advanceToStep, LISTED_MLS_NUMBER } from '../support/offerWriter';

const TIMEZONE = 'America/Chicago';

async function uploadPdf(page: Page, title: string) {
  await chooseFile(getButton(page, /^Choose a file/), await makePdf(page, title));
  await getButton(page, 'Upload').click();
}

async function generatePacket(page: Page) {
  await advanceToStep(page, 'Review');
  await getButton(page, 'Generate PDF').waitFor();
  for (const warning of await page.getByRole('checkbox').all()) await warning.click();
  await getButton(page, 'Generate PDF').click();
  await expect(getVisibleText(page, /pages · Not sent/)).toBeVisible();
}

async function emailPacket(page: Page, recipient: string) {
  await getButton(page, 'Send to the listing agent').click();
  await getInput(page, 'Listing agent’s email').fill(recipient);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Seller’s turn')).toBeVisible();
}

async function openCounterForm(page: Page) {
  await getButton(page, 'Record the answer').click();
  await getButton(page, /^Countered The seller/).click();
}

async function saveCounter(page: Page) {
  await getButton(page, 'Record the counter').click();
  await uploadPdf(page, 'Counteroffer');
  await expect(getButton(page, 'Counter back')).toBeVisible();
}

async function getDueDates(agent: Member, transactionId: string | null) {
  const { items } = await callApi<{ items: Deadline[] }>(
    agent,
    'GET',
    `/transactions/${transactionId}/deadlines`,
  );
  return Object.fromEntries(
    items.map(({ deadlineType, dueAt }) => [deadlineType, dueAt && getCalendarDate(dueAt, TIMEZONE)]),
  );
}

test('a buyer agreement leads through two counters, acceptance and a delayed closing', async ({ page }) => {
  test.slow();
  const { agent, domain } = await createBrokerage();
  const listingAgentEmail = `listing@${domain}`;
  const yesterday = addCalendarDays(getToday(TIMEZONE), -1);
  const counteredCloseDate = addCalendarDays(yesterday, 45);
  const delayedCloseDate = addCalendarDays(yesterday, 59);

  await test.step('buyer agreement', async () => {
    await openApp(page, agent, '/buyer-agreements/new');
    await getInput(page, 'Full name').fill('Linh Nguyễn');
    await getInput(page, 'Rate').fill('2.5');
    await getButton(page, 'Create agreement').click();
    await getButton(page, 'Get signatures').waitFor();
  });

  await test.step('offer at the list price of $485,000', async () => {
    await page.goto('/offer-writer');
    await getInput(page, 'MLS number').fill(LISTED_MLS_NUMBER);
    await getButton(page, 'Start the offer').click();
    await getButton(page, /^Linh Nguyễn/).click();
    await expect(getInput(page, 'Buyer’s full legal name')).toHaveValue('Linh Nguyễn');
    await generatePacket(page);
    await emailPacket(page, listingAgentEmail);
    const { attachments } = await waitForEmail(listingAgentEmail, /^Offer on 218 Orchard Street$/);
    expect(attachments.map(({ filename }) => filename)).toEqual(['Offer, 218 Orchard Street, version 1.pdf']);
  });
  const offerPath = new URL(page.url()).pathname;

  await test.step('first counter, and the buyer’s answer', async () => {
    await openCounterForm(page);
    await getInput(page, 'Price').fill('505000');
    await pickDateTime(page, 'Closing', counteredCloseDate);
    await saveCounter(page);
    await expect(page.getByRole('group', { name: 'Your last offer: $485,000' })).toBeVisible();

    await getButton(page, 'Counter back').click();
    await getButton(page, /^Price \$505,000.*Edit$/).click();
    await getInput(page, 'Offer price').fill('495000');
    await generatePacket(page);
    await emailPacket(page, listingAgentEmail);
  });

  await test.step('second counter', async () => {
    await openCounterForm(page);
    await getInput(page, 'Price').fill('499000');
    await getInput(page, 'Buyer’s broker compensation').fill('2');
    await getInput(page, 'Inspection period').fill('7');
    await saveCounter(page);
    await expect(page.getByRole('group', { name: 'Your last offer: $495,000' })).toBeVisible();
    await expect(getVisibleText(page, /The buyer will owe \$2,495/)).toBeVisible();
  });

  await test.step('acceptance, recorded the day after it was signed', async () => {
    await getButton(page, 'Accept').click();
    await page.getByRole('radio', { name: 'Yesterday' }).click();
    await getButton(page, /^Add the signed copy/).click();
    await uploadPdf(page, 'Signed agreement');
    // The server's clock cannot move, so the offer is dated after its own acceptance.
    await page.getByRole('checkbox', { name: /The offer was written later/ }).waitFor();
    await expect(getVisibleText(page, 'Signed copy added').first()).toBeVisible();
    for (const warning of await page.getByRole('checkbox').all()) await warning.check();
    await getButton(page, 'Put under contract').click();
    await expect(page.getByRole('group', { name: 'Contract price: $499,000' })).toBeVisible();
  });

  await test.step('delayed closing', async () => {
    await getButton(page, 'More actions').click();
    await getButton(page, 'Contract and amendments').click();
    await getButton(page, 'Amend the contract').click();
    await page.getByRole('checkbox', { name: 'Closing date' }).click();
    await pickDateTime(page, 'New closing date', delayedCloseDate);
    await getButton(page, 'Review').click();
    await getButton(page, 'Generate amendment').click();
    await getButton(page, 'Mark signed by all').click();
    await getButton(page, 'Put it in force').click();
    await expect(getVisibleText(page, 'Amendment 1 is in force')).toBeVisible();
  });

  const offer = await callApi<OfferDetail>(agent, 'GET', offerPath);
  expect(await callApi(agent, 'GET', `/transactions/${offer.transactionId}`)).toMatchObject({
    status: 'under_contract',
    priceCents: 499_000_00,
    acceptedOn: yesterday,
    closeDate: delayedCloseDate,
  });
  expect(await getDueDates(agent, offer.transactionId)).toMatchObject({
    earnest_money: addCalendarDays(yesterday, 3),
    inspection: addCalendarDays(yesterday, 7),
    financing: addCalendarDays(yesterday, 25),
    walkthrough: addCalendarDays(delayedCloseDate, -1),
    closing: delayedCloseDate,
  });
});

test('a rejected offer leads to the same terms on another home', async ({ page }) => {
  const { agent } = await createBrokerage({ sampleData: true });
  await openApp(page, agent, '/');
  await getButton(page, /1846 Ashland Row.*Seller’s turn/).click();
  await getButton(page, 'Record the answer').click();
  await getButton(page, /^Rejected/).click();
  await answerAlert(page, 'Record');

  await getButton(page, /^Same terms, another home/).click();
  await getInput(page, 'MLS number').fill(LISTED_MLS_NUMBER);
  await getButton(page, 'Start the offer').click();

  await expect(getInput(page, 'Buyer’s full legal name')).toHaveValue('Mei Tanaka');
  const offerId = new URL(page.url()).pathname.replace('/offer-writer/', '');
  expect((await callApi<OfferDraft>(agent, 'GET', `/offers/${offerId}/draft`)).terms).toMatchObject({
    property: { address: '218 Orchard Street' },
    financing: 'fha',
    sellerConcessionCents: 4_000_00,
  });
});
