import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { toast } from 'sonner-native';

import type { ReceivedOfferDetail, TransactionContext } from '@/api/generated/api.schemas';
import { mockError, mockResponse } from '@test/api';
import { buildReceivedOffer, buildReceivedOfferOverview } from '@test/factories/contracts';
import { buildTransaction } from '@test/factories/transactions';
import { renderScreen } from '@test/render';

import { AcceptReceivedOfferScreen, ComparisonScreen, EditReceivedOfferScreen, ReceivedOfferScreen } from '.';

const PATH = '/transactions/transaction-1';
const ANA = buildReceivedOffer('Ana');

function renderWithOffers(
  element: ReactElement,
  offers: ReceivedOfferDetail[] = [ANA],
  transaction: Partial<TransactionContext> = {},
) {
  mockResponse('get', `${PATH}/received-offers`, buildReceivedOfferOverview(offers, transaction));
  mockResponse('get', `${PATH}/documents`, { items: [], nextCursor: null });
  renderScreen(element, { routeParams: { transactionId: 'transaction-1', receivedOfferId: 'offer-Ana' } });
}

function renderAcceptance(offers: ReceivedOfferDetail[]) {
  mockResponse('get', PATH, buildTransaction());
  mockResponse('get', `${PATH}/timeline/defaults`, {
    presetDescription: 'Calendar days.',
    officeOverride: { dayUnit: null, rollsForward: null, endTime: null },
    periods: [],
  });
  renderWithOffers(<AcceptReceivedOfferScreen />, offers);
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('offer form', () => {
  it('keeps every other term when one is edited', async () => {
    const requests = mockResponse('put', '/received-offers/offer-Ana', ANA);
    renderWithOffers(<EditReceivedOfferScreen />);
    fireEvent.changeText(await screen.findByLabelText('Offer price'), '505000');

    await pressButton('Save offer');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(requests[0]?.body).toEqual({ documentId: null, terms: { ...ANA.terms, priceCents: 505_000_00 } });
  });

  it('shows a server error with its field', async () => {
    const fields = { 'terms.earnestCents': 'Earnest money can’t be more than the price.' };
    mockError('put', '/received-offers/offer-Ana', 422, 'validation_failed', fields);
    renderWithOffers(<EditReceivedOfferScreen />);

    await pressButton('Save offer');

    expect(await screen.findByText('Earnest money can’t be more than the price.')).toBeOnTheScreen();
    expect(screen.getByText('Some fields above need attention.')).toBeOnTheScreen();
  });
});

describe('comparison', () => {
  it('tells a screen reader whose value is best', async () => {
    renderWithOffers(<ComparisonScreen />, [ANA, buildReceivedOffer('Bo')]);

    expect(
      await screen.findByLabelText('Estimated net, Ana: $487500, best for the seller'),
    ).toBeOnTheScreen();
  });

  it('brings in an offer that did not fit, with its own values', async () => {
    const offers = Array.from({ length: 9 }, (_, index) =>
      buildReceivedOffer(`B${index}`, { netCents: index * 100 }),
    );
    renderWithOffers(<ComparisonScreen />, offers);

    fireEvent.press(await screen.findByRole('checkbox', { name: 'B8', checked: false }));

    expect(screen.getByLabelText('Estimated net, B8: $8')).toBeOnTheScreen();
  });

  it('reports a PDF that failed', async () => {
    mockResponse('post', `${PATH}/comparison-exports`, {
      id: 'export-1',
      pdfStatus: 'pending',
      documentId: null,
    });
    mockResponse('get', '/comparison-exports/export-1', {
      id: 'export-1',
      pdfStatus: 'failed',
      documentId: null,
    });
    renderWithOffers(<ComparisonScreen />);

    await pressButton('Make a PDF for the seller');

    await waitFor(() => expect(toast.error).toHaveBeenCalledWith('The PDF couldn’t be made. Try again.'));
  });
});

describe('acceptance', () => {
  it('is not offered while the listing is under contract', async () => {
    renderWithOffers(<ReceivedOfferScreen />, [ANA], { status: 'under_contract' });

    await screen.findByText('The listing is under contract');

    expect(screen.queryByRole('button', { name: 'Accept this offer' })).toBeNull();
  });

  it('assumes neither the effective date nor an escalated price', async () => {
    renderAcceptance([buildReceivedOffer('Ana', {}, { escalationCapCents: 520_000_00 })]);

    await pressButton('Review the timeline');

    expect(await screen.findByText('Choose the day that the last party signed.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the final price.')).toBeOnTheScreen();
  });

  it('keeps an existing backup selected', async () => {
    renderAcceptance([ANA, buildReceivedOffer('Bo', { status: 'backup' })]);

    expect(await screen.findByRole('checkbox', { name: 'Bo, $500,000' })).toBeChecked();
  });
});
