import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { getDevice } from '@/device';
import { mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { buildTransaction } from '@test/factories/transactions';
import { renderScreen } from '@test/render';

import { ComposeMessageScreen, MessagesTab, NewMessageButton } from '.';

const MESSAGES_PATH = '/transactions/transaction-1/messages';
const PREVIEW = {
  channel: 'sms',
  recipient: '+16125550100',
  body: 'Hi Ellen, bring your ID.',
  isImmediate: true,
};

beforeEach(() => {
  mockResponse('get', '/me', { ...buildCurrentUser() });
});

function renderComposer(smsBlockExplanation: string | null) {
  const party = { id: 'party-1', role: 'buyer', name: 'Ellen', email: null, phone: '+16125550100' };
  mockResponse('get', '/transactions/transaction-1/parties', { items: [party], nextCursor: null });
  mockResponse('get', '/me/review-link', { url: null });
  mockResponse('get', '/parties/party-1/message-channels', {
    emailBlockExplanation: null,
    smsBlockExplanation,
  });
  renderScreen(<ComposeMessageScreen />, {
    routeParams: { transactionId: 'transaction-1', kind: 'reminder' },
  });
}

it('disables the button and says why for a number on a Do Not Call list', async () => {
  renderComposer('This number is on the national Do Not Call list.');

  expect(await screen.findByText('This number is on the national Do Not Call list.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

it('sends the previewed reminder', async () => {
  mockResponse('post', '/transactions/transaction-1/message-previews', PREVIEW);
  const requests = mockResponse('post', MESSAGES_PATH, {}, 201);
  renderComposer(null);
  await userEvent.paste(await screen.findByLabelText('Reminder'), 'Bring your ID.');
  await userEvent.press(screen.getByRole('button', { name: 'Preview' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Send' }));

  await waitFor(() => expect(toast.success).toHaveBeenCalled());
  expect(requests[0]?.body).toMatchObject({
    partyId: 'party-1',
    channel: 'sms',
    note: 'Bring your ID.',
    sendAt: null,
  });
});

it('asks before retrying a message that may have arrived', async () => {
  const message = {
    ...PREVIEW,
    id: 'message-1',
    partyId: 'party-1',
    partyName: 'Ellen',
    kind: 'reminder',
    status: 'failed',
    failureExplanation: 'Sending was interrupted.',
    isOutcomeUnknown: true,
  };
  mockResponse('get', MESSAGES_PATH, { items: [message], nextCursor: null });
  mockResponse('post', '/messages/message-1/retry', {});
  renderScreen(<MessagesTab transaction={buildTransaction()} />);
  await userEvent.press(await screen.findByText('Failed'));

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(toast.success).toHaveBeenCalled());
  expect(getDevice().confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Send it again?' }),
  );
});

it('offers no vendor list while vendors are turned off', async () => {
  const user = buildCurrentUser();
  user.brokerage.features.vendors = false;
  renderScreen(<NewMessageButton transaction={buildTransaction()} />, { user });

  await userEvent.press(screen.getByRole('button', { name: 'New message' }));

  expect(screen.getByText('Reminder')).toBeOnTheScreen();
  expect(screen.queryByText('Vendor list')).toBeNull();
});
