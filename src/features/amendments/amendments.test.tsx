import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getDevice } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { buildAmendment, buildContractOverview } from '@test/factories/contracts';
import { buildSignatureSubject } from '@test/factories/documents';
import { renderScreen } from '@test/render';

import { AmendmentFormScreen, AmendmentScreen, TerminationScreen } from '.';

const PATH = '/transactions/transaction-1';
const PREVIEW = { changes: [], warnings: [], timeline: { timezone: 'America/Chicago', entries: [] } };

function renderWithContract(element: ReactElement, overview = buildContractOverview(), routeParams = {}) {
  mockResponse('get', `${PATH}/contract`, overview);
  mockResponse('get', `${PATH}/documents`, { items: [], nextCursor: null });
  renderScreen(element, {
    routeParams: { transactionId: 'transaction-1', amendmentId: 'amendment-1', ...routeParams },
  });
}

async function press(role: 'button' | 'checkbox' | 'radio', name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('amendment form', () => {
  it('does not send a value whose topic was unchecked', async () => {
    const requests = mockResponse('post', `${PATH}/amendments/preview`, PREVIEW);
    renderWithContract(<AmendmentFormScreen />);
    await press('checkbox', 'Price');
    fireEvent.changeText(screen.getByLabelText('New price'), '490000');
    await press('checkbox', 'Price');
    await press('checkbox', 'Seller credit');
    fireEvent.changeText(screen.getByLabelText('Seller’s total credit'), '3500');

    await press('button', 'Review');

    await screen.findByText('Review the changes');
    expect(requests[0]?.body).toMatchObject({
      priceCents: null,
      sellerConcessionCents: 3_500_00,
      closeDate: null,
    });
  });

  it('requires a value for each checked topic', async () => {
    renderWithContract(<AmendmentFormScreen />);
    await press('checkbox', 'Repairs');

    await press('button', 'Review');

    expect(await screen.findByText('Describe the repairs.')).toBeOnTheScreen();
  });

  it('shows the server’s error for a deadline', async () => {
    const fields = { 'deadlines.deadline-1': 'This deadline is no longer open.' };
    mockError('post', `${PATH}/amendments/preview`, 422, 'validation_failed', fields);
    renderWithContract(<AmendmentFormScreen />);
    await press('checkbox', 'Deadlines');

    await press('button', 'Review');

    expect(await screen.findByText('This deadline is no longer open.')).toBeOnTheScreen();
  });

  it('starts a revision from the amendment that it replaces', async () => {
    mockResponse('post', `${PATH}/amendments/preview`, PREVIEW);
    const requests = mockResponse('post', `${PATH}/amendments`, buildAmendment({ id: 'amendment-2' }));
    const overview = buildContractOverview({ amendments: [buildAmendment()] });
    renderWithContract(<AmendmentFormScreen />, overview, { revises: 'amendment-1' });

    await press('button', 'Review');
    await press('button', 'Generate amendment');

    await waitFor(() => expect(router.replace).toHaveBeenCalledWith(`${PATH}/amendments/amendment-2`));
    expect(requests[0]?.body).toMatchObject({ priceCents: 490_000_00, replacesAmendmentId: 'amendment-1' });
  });
});

describe('amendment screen', () => {
  it('offers no signing for an amendment that is in force', async () => {
    const amendments = [buildAmendment({ status: 'signed', signedOn: '2027-01-11' })];
    renderWithContract(<AmendmentScreen />, buildContractOverview({ amendments }));

    await screen.findByText('In force');

    expect(screen.queryByRole('button', { name: 'Mark signed by all' })).toBeNull();
  });

  it('asks for a confirmation when a signed copy is uploaded', async () => {
    mockResponse('get', '/signature-subject', { subject: buildSignatureSubject(), latestRequest: null });
    renderWithContract(
      <AmendmentScreen />,
      buildContractOverview({ amendments: [buildAmendment({ pdfStatus: 'ready' })] }),
    );

    await press('button', 'Upload a signed copy');

    expect(await screen.findByRole('button', { name: 'Put it in force' })).toBeOnTheScreen();
  });

  it('says why marking it signed was refused', async () => {
    mockError('post', '/amendments/amendment-1/signing', 409, 'amendment_not_open');
    renderWithContract(<AmendmentScreen />, buildContractOverview({ amendments: [buildAmendment()] }));

    await press('button', 'Mark signed by all');
    await press('button', 'Put it in force');

    expect(await screen.findByText('This amendment has already been signed or withdrawn.')).toBeOnTheScreen();
  });
});

describe('termination', () => {
  it('requires a choice for the earnest money', async () => {
    renderWithContract(<TerminationScreen />);

    await press('button', 'Terminate contract');

    expect(await screen.findByText('Choose what happens to the earnest money.')).toBeOnTheScreen();
  });

  it('records a split and opens the backup offers', async () => {
    jest.mocked(getDevice().confirmAction).mockResolvedValue(true);
    const requests = mockResponse('post', `${PATH}/terminations`, null);
    renderWithContract(<TerminationScreen />, buildContractOverview({ backupOfferCount: 1 }));
    await press('radio', 'Financing');
    await press('radio', 'Split');
    fireEvent.changeText(screen.getByLabelText('Seller’s share'), '1250');

    await press('button', 'Terminate contract');

    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith(`${PATH}?tab=received-offers`));
    expect(requests[0]?.body).toMatchObject({
      earnestCents: 5_000_00,
      sellerShareCents: 1_250_00,
      returnsToActive: true,
    });
  });
});
