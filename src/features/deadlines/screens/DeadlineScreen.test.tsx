import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDevice } from '@/device';
import { mockError, mockResponse } from '@test/api';
import { buildDeadline } from '@test/factories/deadlines';
import { renderScreen } from '@test/render';

import { DeadlineScreen } from './DeadlineScreen';

const PATH = '/deadlines/deadline-1';

function renderDeadline() {
  renderScreen(<DeadlineScreen />, { routeParams: { deadlineId: 'deadline-1' } });
}

it('sends only the edited fields', async () => {
  mockResponse('get', PATH, buildDeadline());
  const requests = mockResponse('patch', PATH, buildDeadline());
  renderDeadline();

  fireEvent.press(await screen.findByRole('button', { name: 'Edit deadline' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase Reminder' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
  expect(requests[0]?.body).toEqual({ remindDaysBefore: 2, updatedAt: '2027-01-11T16:00:00+00:00' });
});

it('records the day on which the document was received', async () => {
  mockResponse(
    'get',
    PATH,
    buildDeadline({ dueAt: null, anchor: 'document', documentName: 'HOA documents' }),
  );
  const requests = mockResponse('patch', PATH, buildDeadline());
  renderDeadline();

  fireEvent.press(await screen.findByRole('button', { name: /Mark as received/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Received on/ }));
  fireEvent.changeText(screen.getByLabelText('Received on picker'), '2027-01-08');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
  expect(requests[0]?.body).toMatchObject({ documentReceivedOn: '2027-01-08' });
});

it('adds a calendar event that ends at the cutoff', async () => {
  mockResponse('get', PATH, buildDeadline());
  renderDeadline();

  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));

  expect(getDevice().addCalendarEvent).toHaveBeenCalledWith({
    title: 'Inspection ends: 4128 Linden Avenue',
    startAt: new Date('2027-01-21T22:30:00Z'),
    endAt: new Date('2027-01-21T23:00:00Z'),
    timezone: 'America/Chicago',
  });
});

it('deletes the deadline after confirmation', async () => {
  mockResponse('get', PATH, buildDeadline());
  const requests = mockResponse('delete', PATH, {});
  renderDeadline();

  fireEvent.press(await screen.findByRole('button', { name: 'Delete deadline' }));

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('says so when a reminder leads to a deleted deadline', async () => {
  mockError('get', PATH, 404, 'not_found');
  renderDeadline();

  expect(await screen.findByText('This deadline was deleted.')).toBeOnTheScreen();
});
