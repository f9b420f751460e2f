import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { toast } from 'sonner-native';

import type { InboxNotification, NotificationSettings } from '@/api/generated/api.schemas';
import { getDevice } from '@/device';
import { mockNetworkError, mockResponse } from '@test/api';
import { buildCurrentUser } from '@test/factories';
import { renderScreen } from '@test/render';

import { InboxScreen, NotificationBell, NotificationSettingsScreen } from '.';

const REMINDER: InboxNotification = {
  id: 'notification-1',
  kind: 'deadline_reminder',
  title: 'Inspection ends today',
  body: '4128 Linden Avenue',
  linkPath: '/deadlines/deadline-1',
  readAt: null,
  createdAt: '2027-01-11T15:00:00Z',
};

const SETTINGS: NotificationSettings = {
  isSmsAvailable: true,
  kinds: [
    {
      kind: 'deadline_reminder',
      label: 'Deadline reminders',
      description: 'At 9:00 AM.',
      isTimeCritical: true,
      emailEnabled: true,
      smsEnabled: false,
    },
  ],
};

function mockInbox(items: InboxNotification[]) {
  mockResponse('get', '/notifications', { items, nextCursor: null });
  const unreadCount = items.filter((item) => item.readAt === null).length;
  mockResponse('get', '/notifications/unread-count', { unreadCount });
}

function renderSettings(settings = SETTINGS, phone: string | null = '+16125550142') {
  mockResponse('get', '/me/notification-settings', settings);
  renderScreen(<NotificationSettingsScreen />, { user: buildCurrentUser({ phone }) });
}

describe('inbox', () => {
  it('gives the unread count in the bell’s label', async () => {
    mockInbox([REMINDER]);
    renderScreen(<NotificationBell />);

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  it('opens a notification’s link and marks it read', async () => {
    mockInbox([REMINDER]);
    const requests = mockResponse('post', '/notifications/notification-1/read', null);
    renderScreen(<InboxScreen />);

    fireEvent.press(await screen.findByRole('button', { name: /^Unread\. Inspection ends today/ }));

    expect(router.push).toHaveBeenCalledWith('/deadlines/deadline-1');
    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it('shows every notification as read after Mark all as read', async () => {
    mockInbox([REMINDER]);
    mockResponse('post', '/notifications/read', null);
    renderScreen(<InboxScreen />);
    const button = await screen.findByRole('button', { name: 'Mark all as read' });
    mockInbox([{ ...REMINDER, readAt: '2027-01-11T16:00:00Z' }]);

    fireEvent.press(button);

    expect(await screen.findByRole('button', { name: /^Inspection ends today/ })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('saves one channel and keeps the other', async () => {
    const requests = mockResponse('patch', '/me/notification-settings', SETTINGS);
    renderSettings();

    fireEvent(await screen.findByLabelText('Text message: Deadline reminders'), 'valueChange', true);

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ kind: 'deadline_reminder', emailEnabled: true, smsEnabled: true }),
    );
  });

  it('restores the switch and reports a failed save', async () => {
    mockNetworkError('patch', '/me/notification-settings');
    renderSettings();

    fireEvent(await screen.findByLabelText('Email: Deadline reminders'), 'valueChange', false);

    await waitFor(() => expect(toast.error).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByLabelText('Email: Deadline reminders')).toBeChecked());
  });

  it('says when the server has no SMS gateway', async () => {
    renderSettings({ ...SETTINGS, isSmsAvailable: false });

    expect(await screen.findByText('Texts aren’t set up for your brokerage.')).toBeOnTheScreen();
  });

  it('asks for a phone number before texts can be turned on', async () => {
    renderSettings(SETTINGS, null);

    expect(await screen.findByText('Add your phone number in Profile first.')).toBeOnTheScreen();
  });

  it('says that reminders stay in the app when permission is denied', async () => {
    jest.mocked(getDevice().notifications.getPermission).mockResolvedValue('denied');
    renderSettings();

    expect(await screen.findByText('Reminders show only inside Dormer.')).toBeOnTheScreen();
  });
});
