import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import type { Deadline } from '@/api/generated/api.schemas';
import { mockError, mockResponse } from '@test/api';
import { buildDeadline } from '@test/factories/deadlines';
import { renderScreen } from '@test/render';

import { AddDeadlineButton } from './AddDeadlineButton';
import { DeadlinesTab } from './DeadlinesTab';

const TRANSACTION = {
  id: 'transaction-1',
  address: '4128 Linden Avenue',
  timezone: 'America/Chicago',
  status: 'under_contract',
} as const;
const LIST_PATH = '/transactions/transaction-1/deadlines';
const DEADLINE_PATH = '/deadlines/deadline-1';

function renderTab(deadlines: Deadline[] = [buildDeadline()]) {
  mockResponse('get', LIST_PATH, { items: deadlines, nextCursor: null });
  renderScreen(
    <>
      <DeadlinesTab transaction={TRANSACTION} />
      <AddDeadlineButton transaction={TRANSACTION} />
    </>,
  );
}

async function pressCheckbox() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Inspection ends' }));
}

function submitNewDeadline() {
  fireEvent.press(screen.getByRole('button', { name: 'Add deadline' }));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Order home warranty');
  fireEvent.press(screen.getByRole('button', { name: /^Due date/ }));
  fireEvent.changeText(screen.getByLabelText('Due date picker'), '2027-01-22');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

function pressUndo() {
  const action = jest.mocked(toast.success).mock.lastCall?.[1]?.action;
  if (action && typeof action === 'object' && 'onClick' in action) act(() => action.onClick());
}

it('labels a past due deadline', async () => {
  renderTab([buildDeadline({ dueAt: '2020-01-08T23:00:00Z' })]);

  expect(await screen.findByText(/days late$/)).toBeOnTheScreen();
});

it('labels a deadline that waits for a document', async () => {
  renderTab([buildDeadline({ dueAt: null, anchor: 'document', documentName: 'HOA documents' })]);

  expect(await screen.findByText('Waiting for document')).toBeOnTheScreen();
});

it('sends a new deadline in the time zone of the property', async () => {
  const requests = mockResponse('post', LIST_PATH, buildDeadline());
  renderTab([]);

  submitNewDeadline();

  await waitFor(() => expect(toast.success).toHaveBeenCalled());
  expect(requests[0]?.body).toMatchObject({ dueAt: '2027-01-22T23:00:00.000Z', remindDaysBefore: 1 });
});

it('keeps the form open with the server’s field error', async () => {
  mockError('post', LIST_PATH, 422, 'validation_failed', { dueAt: 'Check the year.' });
  renderTab([]);

  submitNewDeadline();

  expect(await screen.findByText('Check the year.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Order home warranty');
});

it('marks a deadline added offline as waiting to sync', async () => {
  renderTab([]);
  await screen.findByText('No deadlines yet');
  act(() => onlineManager.setOnline(false));

  submitNewDeadline();

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

it('undoes a completion against the version that the completion returned', async () => {
  const requests = mockResponse('patch', DEADLINE_PATH, buildDeadline({ updatedAt: 'version-2' }));
  renderTab();
  await pressCheckbox();
  await waitFor(() => expect(requests).toHaveLength(1));

  pressUndo();

  await waitFor(() => expect(requests[1]?.body).toEqual({ done: false, updatedAt: 'version-2' }));
});

it('shows the user’s change beside the server’s version after a conflict', async () => {
  mockError('patch', DEADLINE_PATH, 409, 'edit_conflict');
  renderTab();

  await pressCheckbox();

  expect(await screen.findByText('Your change: Mark done')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Inspection ends' })).not.toBeChecked();
});

it('applies a conflicting change to the current version', async () => {
  mockError('patch', DEADLINE_PATH, 409, 'edit_conflict');
  mockResponse('get', DEADLINE_PATH, buildDeadline({ updatedAt: 'their-version' }));
  renderTab();
  await pressCheckbox();
  const applyButton = await screen.findByRole('button', { name: 'Apply mine' });
  const requests = mockResponse('patch', DEADLINE_PATH, buildDeadline());

  fireEvent.press(applyButton);

  await waitFor(() => expect(requests[0]?.body).toEqual({ done: true, updatedAt: 'their-version' }));
});

it('removes a discarded change', async () => {
  mockError('patch', DEADLINE_PATH, 404, 'not_found');
  renderTab();
  await pressCheckbox();

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() =>
    expect(screen.queryByText('This was deleted on another device.')).not.toBeOnTheScreen(),
  );
});
