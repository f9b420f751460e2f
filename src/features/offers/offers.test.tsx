import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { OfferDetail, OfferVersionDetail } from '@/api/generated/api.schemas';
import { getDevice } from '@/device';
import { addCalendarDays, getToday } from '@/lib/dates';
import { mockError, mockNetworkError, mockResponse } from '@test/api';
import { buildOffer, buildOfferTerms, buildOfferVersion } from '@test/factories/offers';
import { renderScreen } from '@test/render';

import { AcceptanceScreen, CounterScreen, OfferScreen, OffersScreen } from '.';

// The card loads its own data and has its own tests.
jest.mock('@/features/signatures', () => ({ SignatureCard: () => null }));

const SHORTFALL_MESSAGE = 'The buyer will owe $2,425 of your compensation.';
const ESCALATING_VERSION = buildOfferVersion({
  terms: buildOfferTerms({ escalationIncrementCents: 2_000_00, escalationCapCents: 505_000_00 }),
});

function renderOffer(element: ReactElement, values: Partial<OfferDetail> = {}) {
  mockResponse('get', '/offers/offer-1', buildOffer(values));
  renderScreen(element, { routeParams: { offerId: 'offer-1' } });
}

function buildUnsentOffer(versionValues: Partial<OfferVersionDetail> = {}): Partial<OfferDetail> {
  return {
    status: 'generated',
    turn: null,
    versions: [buildOfferVersion({ exchangedAt: null, ...versionValues })],
  };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the offer list', () => {
  it('requests the chosen status', async () => {
    mockResponse('get', '/offers/counts', { drafts: 0, awaitingAnswer: 1, accepted: 0, ended: 0 });
    const requests = mockResponse('get', '/offers', { items: [buildOffer()], nextCursor: null });
    renderScreen(<OffersScreen />);

    fireEvent.press(await screen.findByRole('radio', { name: 'Awaiting 1' }));

    await waitFor(() => expect(requests.at(-1)?.url.search).toBe('?group=awaiting_answer'));
  });
});

describe('an offer', () => {
  it('shows a counter beside the offer that stands', async () => {
    const counter = buildOfferVersion({
      id: 'version-2',
      number: 2,
      authorSide: 'seller',
      changes: [{ field: 'priceCents', label: 'Price', oldText: '$485,000', newText: '$505,000' }],
    });
    renderOffer(<OfferScreen />, {
      status: 'countered',
      turn: 'buyer',
      counterPriceCents: 505_000_00,
      openCounterId: counter.id,
      sendableVersionId: null,
      versions: [buildOfferVersion(), counter],
    });

    expect(await screen.findByLabelText('Your last offer: $485,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price: was $485,000, now $505,000')).toBeOnTheScreen();
  });

  it('states the expiry in the property’s time zone', async () => {
    renderOffer(<OfferScreen />, { timezone: 'America/Denver' });

    expect(await screen.findByText(/The seller has until Mon, Jan 12, 2099 at 5:00 PM/)).toBeOnTheScreen();
  });

  it('shows the PDF once the worker has built it', async () => {
    renderOffer(<OfferScreen />, buildUnsentOffer({ packetStatus: 'pending', fileId: null }));
    await screen.findByText('Building the PDF');

    mockResponse('get', '/offers/offer-1', buildOffer(buildUnsentOffer()));

    expect(await screen.findByRole('button', { name: 'View PDF' })).toBeOnTheScreen();
  });

  it('says why a PDF failed', async () => {
    const failureMessage = '“Floor plan” couldn’t be read.';
    renderOffer(<OfferScreen />, buildUnsentOffer({ packetStatus: 'failed', fileId: null, failureMessage }));

    expect(await screen.findByText(failureMessage)).toBeOnTheScreen();
  });

  it('asks for a new expiry in place of sending an expired version', async () => {
    renderOffer(
      <OfferScreen />,
      buildUnsentOffer({ terms: buildOfferTerms({ expiresAt: '2020-01-01T00:00:00Z' }) }),
    );

    await pressButton('Set a new expiry');

    expect(router.push).toHaveBeenCalledWith('/offer-writer/offer-1');
  });

  it('warns before sending an unsigned version', async () => {
    renderOffer(<OfferScreen />, buildUnsentOffer({ isSigned: false }));

    await pressButton('Send to the listing agent');

    expect(await screen.findByText('Your buyers haven’t signed it')).toBeOnTheScreen();
  });

  it('keeps the cover note when sending fails', async () => {
    mockNetworkError('post', '/offer-versions/version-1/emails');
    renderOffer(<OfferScreen />, buildUnsentOffer());
    await pressButton('Send to the listing agent');
    fireEvent.changeText(await screen.findByLabelText('Cover note'), 'They love the porch.');

    await pressButton('Send');

    await screen.findByText(/Dormer can’t be reached/);
    expect(screen.getByLabelText('Cover note')).toHaveDisplayValue('They love the porch.');
  });

  it('reports an email that did not go through', async () => {
    renderOffer(<OfferScreen />, { versions: [buildOfferVersion({ deliveryStatus: 'failed' })] });

    expect(await screen.findByText('The listing agent may not have this offer.')).toBeOnTheScreen();
  });

  it('offers to cancel the transaction after a rejection', async () => {
    const requests = mockResponse('put', '/transactions/transaction-1/status', {});
    renderOffer(<OfferScreen />, { status: 'rejected', canCancelTransaction: true, sendableVersionId: null });

    await pressButton(/Cancel the transaction/);

    await waitFor(() => expect(requests[0]?.body).toEqual({ status: 'cancelled' }));
  });

  it('offers to withdraw the buyers’ other offer after a win', async () => {
    const otherOffer = buildOffer({ id: 'offer-2', address: '9 Elm Street' });
    const requests = mockResponse('put', '/offers/offer-2/outcome', otherOffer);
    renderOffer(<OfferScreen />, { status: 'accepted', isEditable: false, otherOpenOffers: [otherOffer] });

    await pressButton('Withdraw the offer on 9 Elm Street');

    await waitFor(() => expect(requests[0]?.body).toEqual({ outcome: 'withdrawn' }));
    expect(getDevice().confirmAction).toHaveBeenCalled();
  });
});

describe('recording a counter', () => {
  it('sends the changed term, the unchanged ones and no inherited expiry', async () => {
    const requests = mockResponse('post', '/offers/offer-1/counters', buildOffer());
    renderOffer(<CounterScreen />);
    fireEvent.changeText(await screen.findByLabelText('Price'), '505000');

    await pressButton('Record the counter');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0]?.body).toEqual({
      id: expect.any(String),
      answeredVersionId: 'version-1',
      terms: buildOfferTerms({ priceCents: 505_000_00, expiresAt: null }),
    });
  });

  it('asks whether an escalation clause stays', async () => {
    renderOffer(<CounterScreen />, { versions: [ESCALATING_VERSION] });

    await pressButton('Record the counter');

    expect(await screen.findByText('Say whether the counter keeps it.')).toBeOnTheScreen();
  });

  it('shows the server’s error for a term', async () => {
    const message = 'Earnest money can’t be more than the price.';
    mockError('post', '/offers/offer-1/counters', 422, 'validation_failed', {
      'terms.earnestCents': message,
    });
    renderOffer(<CounterScreen />);

    await pressButton('Record the counter');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('recording acceptance', () => {
  it('assumes neither the effective date nor an escalated price', async () => {
    renderOffer(<AcceptanceScreen />, { versions: [ESCALATING_VERSION] });

    await pressButton('Put under contract');

    expect(await screen.findByText('Choose the day that the last party signed.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the final price.')).toBeOnTheScreen();
  });

  it('sends the effective date and only the acknowledged warnings', async () => {
    mockResponse('post', '/offer-versions/version-1/acceptance-preview', {
      timeline: { timezone: 'America/Chicago', entries: [] },
      warnings: [
        { code: 'compensation_shortfall', message: SHORTFALL_MESSAGE },
        { code: 'documents_pending', message: 'Still to follow: HOA documents.' },
      ],
    });
    const requests = mockResponse('put', '/offer-versions/version-1/acceptance', buildOffer());
    renderOffer(<AcceptanceScreen />);
    fireEvent.press(await screen.findByRole('radio', { name: 'Yesterday' }));
    fireEvent.press(await screen.findByRole('checkbox', { name: SHORTFALL_MESSAGE }));

    await pressButton('Put under contract');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(requests[0]?.body).toEqual({
      acceptedOn: addCalendarDays(getToday('America/Chicago'), -1),
      finalPriceCents: 485_000_00,
      acknowledgedWarningCodes: ['compensation_shortfall'],
    });
  });
});

describe('a counter to a version that was delivered elsewhere', () => {
  it('starts from that version and keeps what was typed', async () => {
    const revision = buildOfferVersion({
      id: 'version-2',
      number: 2,
      exchangedAt: null,
      terms: buildOfferTerms({ priceCents: 490_000_00, sellerConcessionCents: 3_000_00 }),
    });
    const requests = mockResponse('post', '/offers/offer-1/counters', buildOffer());
    renderOffer(<CounterScreen />, {
      versions: [buildOfferVersion(), revision],
      acceptableVersionIds: ['version-1', 'version-2'],
    });
    fireEvent.changeText(await screen.findByLabelText('Earnest money'), '9000');

    fireEvent.press(screen.getByRole('radio', { name: 'Version 2, $490,000' }));
    await pressButton('Record the counter');

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({
        answeredVersionId: 'version-2',
        terms: { priceCents: 490_000_00, sellerConcessionCents: 3_000_00, earnestCents: 9_000_00 },
      }),
    );
  });
});
