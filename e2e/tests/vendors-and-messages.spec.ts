import { expect, type Page, test } from '@playwright/test';

import {
  callApi,
  createBrokerage,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  waitForEmail,
} from '../support';

const VENDOR = { name: 'Birch Plumbing', category: 'plumbing', phone: '612-555-0150' };

async function saveReview(page: Page, buttonName: string, rating: string, comment: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('radio', { name: rating }).click();
  await getInput(page, 'Comment').fill(comment);
  await getButton(page, 'Save').click();
  await expect(getInput(page, 'Comment')).toHaveCount(0);
}

test('acceptance 11: a second review edits the first and updates the average', async ({ page }) => {
  const { admin, agent } = await createBrokerage();
  const vendor = await callApi<{ id: string }>(admin, 'POST', '/vendors', VENDOR);
  await callApi(admin, 'PUT', `/vendors/${vendor.id}/review`, { stars: 4 });
  await openApp(page, agent, '/vendors');
  await getButton(page, /^Birch Plumbing/).click();
  await saveReview(page, 'Write a review', '5 stars', 'Came the same day');
  await expect(getVisibleText(page, '4.5')).toBeVisible();

  await saveReview(page, 'Edit your review', '1 star', 'The leak came back');

  await expect(getVisibleText(page, '2.5')).toBeVisible();
  await expect(getVisibleText(page, '2 reviews')).toBeVisible();
  await expect(getVisibleText(page, 'The leak came back')).toBeVisible();
  await expect(page.getByText('Came the same day')).toHaveCount(0);
});

test('a shared vendor reaches the client by email, and its link unsubscribes', async ({ page }) => {
  const { agent } = await createBrokerage();
  const email = `client.${agent.id}@mail.example`;
  await callApi(agent, 'POST', '/vendors', VENDOR);
  const transaction = await callApi<{ id: string }>(agent, 'POST', '/transactions', {
    address: '12 Elm Street',
    stateCode: 'MN',
    side: 'buyer',
    priceCents: 300_000_00,
  });
  await callApi(agent, 'POST', `/transactions/${transaction.id}/parties`, {
    role: 'buyer',
    name: 'Jordan Reyes',
    email,
  });
  await openApp(page, agent, '/vendors');
  await getButton(page, 'Select vendors to share').click();
  await page.getByRole('checkbox', { name: 'Birch Plumbing' }).click();
  await getButton(page, 'Share 1 vendor').click();
  await getVisibleText(page, '12 Elm Street').click();
  await getButton(page, 'Preview').click();
  await getButton(page, 'Send').click();

  const { text } = await waitForEmail(email, /^Vendors from/);
  expect(text).toContain('Birch Plumbing (Plumbing)\n(612) 555-0150');

  await page.goto(text.split('Unsubscribe: ').at(-1)?.trim() ?? '');
  await getButton(page, 'Unsubscribe').click();
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  await openApp(page, agent, `/transactions/${transaction.id}/messages/new`);
  await expect(getVisibleText(page, /unsubscribed from your brokerage/)).toBeVisible();
  await expect(getButton(page, 'Preview')).toBeDisabled();
});
