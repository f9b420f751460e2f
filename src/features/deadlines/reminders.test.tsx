import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveLogin } from '@/api/login';
import { getDevice } from '@/device';
import { saveMutations } from '@/offline/queueStorage';
import { mockResponse } from '@test/api';
import { buildReminder } from '@test/factories/deadlines';
import { buildMutationInput } from '@test/mutations';
import { renderScreen } from '@test/render';

import { InAppReminders } from './components/InAppReminders';
import { useDeadlineSync } from './hooks/useDeadlineSync';
import { refreshRemindersInBackground } from './reminders';

const LOGIN = { userId: 'user-1', accessToken: 'access-1', refreshToken: 'refresh-1' };
const EXPECTED_NOTIFICATION = expect.objectContaining({
  id: 'deadline-1',
  fireAt: new Date('2099-01-20T15:00:00Z'),
  linkPath: '/deadlines/deadline-1',
});

function Reminders() {
  useDeadlineSync();
  return <InAppReminders />;
}

function getNotifications() {
  return jest.mocked(getDevice().notifications);
}

beforeEach(() => {
  const currentReminder = buildReminder({
    deadlineId: 'deadline-2',
    title: 'Appraisal: due today',
    remindAt: '2020-01-01T09:00:00-06:00',
  });
  mockResponse('get', '/deadlines/reminders', { upcoming: [buildReminder()], current: [currentReminder] });
});

it('schedules each upcoming reminder at the server’s time', async () => {
  renderScreen(<Reminders />);

  await waitFor(() =>
    expect(getNotifications().replaceScheduled).toHaveBeenCalledWith([EXPECTED_NOTIFICATION]),
  );
});

it('opens the deadline of a tapped notification', async () => {
  renderScreen(<Reminders />);
  await waitFor(() => expect(getNotifications().replaceScheduled).toHaveBeenCalled());

  getNotifications().subscribeToTaps.mock.lastCall?.[0]('/deadlines/deadline-1');

  expect(router.push).toHaveBeenCalledWith('/deadlines/deadline-1');
});

it('shows due reminders in the app while notifications are denied', async () => {
  getNotifications().getPermission.mockResolvedValue('denied');
  renderScreen(<Reminders />);

  expect(await screen.findByText('Appraisal: due today')).toBeOnTheScreen();
  expect(screen.queryByText('Inspection ends: due tomorrow')).toBeNull();
});

it('schedules reminders once the user turns notifications on', async () => {
  getNotifications().getPermission.mockResolvedValue('undetermined');
  renderScreen(<Reminders />);
  const turnOnButton = await screen.findByRole('button', { name: 'Turn on' });
  getNotifications().getPermission.mockResolvedValue('granted');

  fireEvent.press(turnOnButton);

  await waitFor(() =>
    expect(getNotifications().replaceScheduled).toHaveBeenLastCalledWith([EXPECTED_NOTIFICATION]),
  );
});

it('schedules reminders in the background from the stored login', async () => {
  await saveLogin(LOGIN);

  await refreshRemindersInBackground();

  expect(getNotifications().replaceScheduled).toHaveBeenCalledWith([EXPECTED_NOTIFICATION]);
});

it.each([
  ['completed', { done: true }],
  ['moved', { dueAt: '2099-01-15T23:00:00Z' }],
])('does not schedule the old reminder of a deadline that was %s offline', async (_change, values) => {
  await saveLogin(LOGIN);
  const edit = buildMutationInput('update', 'deadline-1', '', { values });
  await saveMutations('user-1', [
    { ...edit, idempotencyKey: 'key', createdAt: 0, state: { status: 'pending' } },
  ]);

  await refreshRemindersInBackground();

  expect(getNotifications().replaceScheduled).toHaveBeenCalledWith([]);
});
