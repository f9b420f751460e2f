import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { transactionKeys } from '@/api/transactionKeys';
import { getDevice } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { buildListing } from '@test/factories/listings';
import { buildChecklistItem, buildTransaction } from '@test/factories/transactions';
import { renderScreen } from '@test/render';

import { EditTransactionScreen } from './EditTransactionScreen';
import { NewTransactionScreen } from './NewTransactionScreen';
import { TransactionScreen } from './TransactionScreen';
import { TransactionsScreen } from './TransactionsScreen';

const TRANSACTION_PATH = '/transactions/transaction-1';

function mockPage(path: string, items: object[]) {
  return mockResponse('get', path, { items, nextCursor: null });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function renderDetail(tab: string) {
  renderScreen(<TransactionScreen />, { routeParams: { transactionId: 'transaction-1', tab } });
}

beforeEach(() => {
  mockResponse('get', '/me', buildCurrentUser());
  mockResponse('get', TRANSACTION_PATH, buildTransaction());
  mockPage(`${TRANSACTION_PATH}/deadlines`, []);
  mockPage(`${TRANSACTION_PATH}/documents`, []);
  mockPage(`${TRANSACTION_PATH}/parties`, []);
  mockPage(`${TRANSACTION_PATH}/time-of-sale-items`, []);
  mockPage('/addresses/suggestions', []);
});

describe('the list', () => {
  it('filters the saved transactions while offline', async () => {
    mockResponse('get', '/transactions/counts', { listing: 0, underContract: 1, closed: 1, cancelled: 0 });
    mockPage('/transactions', [
      buildTransaction(),
      buildTransaction({ id: '2', address: '52 Garden Terrace', status: 'closed' }),
    ]);
    renderScreen(<TransactionsScreen />);
    const closedChip = await screen.findByRole('radio', { name: 'Closed 1' });
    await screen.findByText('4128 Linden Avenue');
    act(() => onlineManager.setOnline(false));

    await userEvent.press(closedChip);

    expect(screen.getByText('52 Garden Terrace')).toBeOnTheScreen();
    expect(screen.queryByText('4128 Linden Avenue')).toBeNull();
  });
});

describe('New transaction', () => {
  async function lookUpListing(mlsNumber: string, address: string) {
    mockResponse('get', '/listings/lookup', buildListing({ mlsNumber, address, listPriceCents: 485_000_00 }));
    fireEvent.changeText(screen.getByLabelText('MLS number'), mlsNumber);
    await pressButton('Look up');
    await screen.findByText(`Filled in from MLS ${mlsNumber}`);
  }

  it('keeps a typed price when the MLS fills the form', async () => {
    renderScreen(<NewTransactionScreen />);
    fireEvent.changeText(screen.getByLabelText('Price'), '470000');

    await lookUpListing('6412087', '218 Orchard Street');

    expect(screen.getByLabelText('Street address')).toHaveDisplayValue('218 Orchard Street');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('$470,000');
  });

  it('replaces the values of a mistyped MLS number', async () => {
    renderScreen(<NewTransactionScreen />);
    await lookUpListing('6412087', '218 Orchard Street');

    await lookUpListing('6412140', '77 Cedar Ridge Circle');

    expect(screen.getByLabelText('Street address')).toHaveDisplayValue('77 Cedar Ridge Circle');
  });

  it('requires an explicit side', async () => {
    renderScreen(<NewTransactionScreen />);

    await pressButton('Create transaction');

    expect(await screen.findByText('Choose who you represent.')).toBeVisible();
  });

  it('shows a server error under its field and stays open', async () => {
    mockError('post', '/transactions', 422, 'validation_failed', { stateCode: 'Not a state.' });
    renderScreen(<NewTransactionScreen />);
    await lookUpListing('6412087', '218 Orchard Street');
    await userEvent.press(screen.getByRole('radio', { name: 'The buyer' }));

    await pressButton('Create transaction');

    expect(await screen.findByText('Not a state.')).toBeVisible();
    expect(router.replace).not.toHaveBeenCalled();
  });
});

describe('Edit details', () => {
  it('sends the changed fields with the version that the form opened with', async () => {
    const requests = mockResponse('patch', TRANSACTION_PATH, buildTransaction());
    const { queryClient } = renderScreen(<EditTransactionScreen />, {
      routeParams: { transactionId: 'transaction-1' },
    });
    fireEvent.changeText(await screen.findByLabelText('Price'), '485000');
    const newerTransaction = buildTransaction({ city: 'Edina', updatedAt: '2027-01-09T16:00:00Z' });
    act(() => void queryClient.setQueryData(transactionKeys.detail('transaction-1'), newerTransaction));

    await pressButton('Save');

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ priceCents: 485_000_00, updatedAt: '2027-01-02T16:00:00Z' }),
    );
  });
});

describe('the detail screen', () => {
  it('explains a transaction that no longer exists', async () => {
    mockError('get', TRANSACTION_PATH, 404, 'not_found');

    renderDetail('deadlines');

    expect(await screen.findByText('This transaction was deleted, or it isn’t yours.')).toBeVisible();
  });

  it('does not close when the question about open items is declined', async () => {
    mockPage(`${TRANSACTION_PATH}/time-of-sale-items`, [buildChecklistItem()]);
    const requests = mockResponse('put', `${TRANSACTION_PATH}/status`, buildTransaction());
    jest.mocked(getDevice().confirmAction).mockResolvedValue(false);
    renderDetail('details');
    await pressButton('More actions');
    await pressButton('Mark closed');

    await pressButton('Close transaction');

    await waitFor(() =>
      expect(getDevice().confirmAction).toHaveBeenCalledWith(
        expect.objectContaining({ message: 'Smoke certificate' }),
      ),
    );
    expect(requests).toEqual([]);
  });

  it('calls a contact in one tap', async () => {
    const party = {
      id: '1',
      role: 'lender',
      name: 'Ana Ruiz',
      company: null,
      email: null,
      phone: '+16125550142',
    };
    mockPage(`${TRANSACTION_PATH}/parties`, [party]);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    renderDetail('contacts');

    await pressButton('Call Ana Ruiz');

    expect(openUrl).toHaveBeenCalledWith('tel:+16125550142');
  });

  it('adds a contact picked from the phone in the client’s role', async () => {
    const contact = {
      name: 'Nora Castellan',
      company: null,
      email: 'nora@mail.example',
      phone: '612.555.0142',
    };
    jest.mocked(getDevice().pickContact).mockResolvedValue(contact);
    const requests = mockResponse('post', `${TRANSACTION_PATH}/parties`, {});
    renderDetail('contacts');
    await pressButton('Add contact');
    await pressButton('From phone');

    await pressButton('Save');

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ ...contact, role: 'buyer', phone: '(612) 555-0142' }),
    );
  });

  it('explains denied access to the phone’s contacts', async () => {
    jest.mocked(getDevice().pickContact).mockResolvedValue('denied');
    renderDetail('contacts');
    await pressButton('Add contact');

    await pressButton('From phone');

    expect(await screen.findByText('Dormer can’t see your contacts')).toBeOnTheScreen();
  });

  it('asks for the issue date before it completes an item that expires', async () => {
    mockPage(`${TRANSACTION_PATH}/time-of-sale-items`, [buildChecklistItem({ validDayCount: 60 })]);
    renderDetail('time-of-sale');

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Smoke certificate' }));

    expect(await screen.findByText('It’s valid for 60 days.')).toBeOnTheScreen();
  });
});
