import { expect, type Page, test } from '@playwright/test';

import { addCalendarDays, formatDate, getToday } from '@/lib/dates';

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
} from '../support';
import { chooseFile, makePdf } from '../support/documents';

function getDate(dayOffset: number): string {
  return addCalendarDays(getToday('America/Chicago'), dayOffset);
}

async function createListing(agent: Member): Promise<string> {
  const input = { address: '26 O’Brien Road', city: 'Edina', side: 'seller', priceCents: 495_000_00 };
  return (await callApi<{ id: string }>(agent, 'POST', '/transactions', input)).id;
}

function recordCashOffer(agent: Member, listingId: string, buyerName: string, priceCents: number) {
  const terms = {
    buyerNames: [buyerName],
    priceCents,
    financing: 'cash',
    earnestCents: 10_000_00,
    earnestDayCount: 2,
    contingencyDayCounts: { inspection: 5 },
    closeDate: getDate(21),
  };
  return callApi<{ id: string }>(agent, 'POST', `/transactions/${listingId}/received-offers`, { terms });
}

async function recordFinancedOffer(page: Page): Promise<void> {
  await getButton(page, 'Record an offer').click();
  await getButton(page, /^The offer’s PDF/).click();
  await chooseFile(getButton(page, /^Choose a file/), await makePdf(page, 'Raman offer'));
  await getButton(page, 'Upload').click();
  await expect(getButton(page, 'The offer’s PDF: Raman offer')).toBeVisible();
  await page.getByRole('radio', { name: 'Conventional' }).click();
  const values = {
    Buyer: 'Priya Raman',
    'Offer price': '510000',
    'Seller pays toward closing costs': '15000',
    'Down payment': '20',
    'Earnest money': '5000',
    'Due within': '3',
    Inspection: '10',
  };
  for (const [label, value] of Object.entries(values)) await getInput(page, label).fill(value);
  await pickDateTime(page, 'Closing', getDate(40));
  await getButton(page, 'Save offer').click();
}

async function startAcceptance(page: Page, buyerName: string, acceptedOn: string): Promise<void> {
  await getButton(page, new RegExp(`^${buyerName}`)).click();
  await getButton(page, 'Accept this offer').click();
  await pickDateTime(page, 'Effective date', acceptedOn);
}

async function confirmAcceptance(page: Page): Promise<void> {
  await getButton(page, 'Review the timeline').click();
  await getButton(page, 'Put under contract').click();
  await page.getByRole('tab', { name: 'Contract', exact: true }).click();
}

async function expectTerm(page: Page, label: string, value: string): Promise<void> {
  await expect(page.getByText(label + value, { exact: true }).filter({ visible: true })).toBeVisible();
}

function formatContractDate(dayOffset: number): string {
  const date = getDate(dayOffset);
  return `${formatDate(date, 'weekdayLong')}, ${date.slice(0, 4)}`;
}

test('a listing with three offers goes through acceptance and termination to its backup offer', async ({
  page,
}) => {
  const { newAgent } = await createBrokerage();
  const listingId = await createListing(newAgent);
  await recordCashOffer(newAgent, listingId, 'Grace Okafor', 498_000_00);
  await recordCashOffer(newAgent, listingId, 'Luis Ortega', 480_000_00);
  await openApp(page, newAgent, `/transactions/${listingId}?tab=received-offers`);

  await recordFinancedOffer(page);
  await expect(getVisibleText(page, 'Grace Okafor nets the most, by $3,000')).toBeVisible();

  await startAcceptance(page, 'Priya Raman', getDate(-1));
  await page.getByRole('checkbox', { name: /^Grace Okafor/ }).click();
  await confirmAcceptance(page);
  await expectTerm(page, 'Price', '$510,000');
  await expectTerm(page, 'Inspection ends', formatContractDate(9));

  await getButton(page, 'Terminate the contract').click();
  await page.getByRole('radio', { name: 'Inspection' }).click();
  await page.getByRole('radio', { name: 'Back to the buyer' }).click();
  await getButton(page, 'Terminate contract').click();
  await answerAlert(page, 'Terminate');
  await expect(getButton(page, /^Priya Raman Terminated/)).toBeVisible();
  await expect(getButton(page, /^Luis Ortega Rejected/)).toBeVisible();
  await expect(getVisibleText(page, '$495,000').first()).toBeVisible();

  await startAcceptance(page, 'Grace Okafor Backup', getDate(0));
  await confirmAcceptance(page);
  await expectTerm(page, 'Price', '$498,000');
  await expectTerm(page, 'Buyer', 'Grace Okafor');
  await expectTerm(page, 'Inspection ends', formatContractDate(5));
  await expectTerm(page, 'Closing', formatContractDate(21));
  await expect(getVisibleText(page, 'The $5,000 earnest money goes back to the buyer.')).toBeVisible();
});

test('an amendment changes the price and a deadline only once it is signed by all', async ({ page }) => {
  const { newAgent } = await createBrokerage();
  const listingId = await createListing(newAgent);
  const offer = await recordCashOffer(newAgent, listingId, 'Grace Okafor', 498_000_00);
  const acceptance = { acceptedOn: getDate(0), priceCents: 498_000_00, closeDate: getDate(21) };
  await callApi(newAgent, 'POST', `/received-offers/${offer.id}/acceptance`, acceptance);
  await openApp(page, newAgent, `/transactions/${listingId}?tab=contract`);

  await getButton(page, 'Amend the contract').click();
  await page.getByRole('checkbox', { name: 'Price' }).click();
  await getInput(page, 'New price').fill('491500');
  await page.getByRole('checkbox', { name: 'Deadlines' }).click();
  await pickDateTime(page, 'Inspection ends', getDate(9));
  await getButton(page, 'Review').click();
  await getButton(page, 'Generate amendment').click();
  await expect(getButton(page, /^View and share/)).toBeVisible();
  await getButton(page, 'Go back').click();
  await expectTerm(page, 'Price', '$498,000');

  await getButton(page, /^Amendment 1/).click();
  await getButton(page, 'Mark signed by all').click();
  await getButton(page, 'Put it in force').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Go back').click();
  await expectTerm(page, 'Price', '$491,500');
  await expectTerm(page, 'Inspection ends', formatContractDate(9));
});
