import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { Alert, Platform } from 'react-native';

import { expoDeviceServices as device } from '.';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: jest.fn(),
}));
jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: jest.fn(),
  Contact: { presentPicker: jest.fn() },
  ContactField: {},
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(
    jest.fn((_directory, name) => ({ name, size: 1000 })),
    { downloadFileAsync: jest.fn(async (_url, { name }) => ({ uri: `file:///cache/${name}` })) },
  ),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PHOTO = { uri: 'file:///photo.heic', name: 'photo.heic', mimeType: 'image/heic', sizeBytes: 4_000_000 };

function mockResult(mockedFunction: unknown, result: unknown) {
  (mockedFunction as jest.Mock).mockReturnValue(result);
}

it('keeps a secret on this phone only', async () => {
  await device.secureStore.setItem('login.v1', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('login.v1', 'token', { keychainAccessible: 1 });
});

it('treats a dismissed alert as a refusal', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await device.confirmAction({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(false);
});

it('converts a picked document', async () => {
  mockResult(DocumentPicker.getDocumentAsync, {
    canceled: false,
    assets: [{ uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', size: 9 }],
  });

  expect(await device.files.pickDocuments({ mimeTypes: ['application/pdf'], multiple: false })).toEqual({
    status: 'picked',
    files: [{ uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 9 }],
  });
});

it('reports a denied camera', async () => {
  mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: false });

  expect(await device.files.takePhoto()).toEqual({ status: 'denied' });
});

it('shrinks a photo along its longer side', async () => {
  const resize = jest.fn();
  const image = { width: 3024, height: 4032, saveAsync: async () => ({ uri: 'file:///small.jpg' }) };
  mockResult(ImageManipulator.manipulate, { resize, renderAsync: async () => image });

  await device.files.shrinkPhoto(PHOTO, 2200);

  expect(resize).toHaveBeenCalledWith({ height: 2200 });
});

it('uploads a file as a URI part', async () => {
  const append = jest.fn();

  await device.files.appendToFormData({ append } as unknown as FormData, 'file', PHOTO);

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///photo.heic',
    name: 'photo.heic',
    type: 'image/heic',
  });
});

describe('shareDownload', () => {
  const headers = { Authorization: 'Bearer token' };
  beforeEach(() =>
    device.files.shareDownload({
      url: 'https://api.test/a',
      headers,
      fileName: '202 1/2 Oak.pdf',
      mimeType: 'application/pdf',
    }),
  );

  it('downloads with the login', () => {
    expect(File.downloadFileAsync).toHaveBeenCalledWith('https://api.test/a', expect.anything(), {
      headers,
      idempotent: true,
    });
  });

  it('shares the file under a name without path separators', () => {
    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/202 1 2 Oak.pdf', expect.anything());
  });
});

it('schedules a notification for its instant on the reminders channel', async () => {
  const fireAt = new Date('2027-01-12T15:00:00Z');

  await device.notifications.replaceScheduled([
    { id: 'a', title: 'Inspection', body: 'Due Friday', fireAt, linkPath: '/deadlines/a' },
  ]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Inspection', body: 'Due Friday', data: { linkPath: '/deadlines/a' } },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

it('reports the notification tap that launched the app', () => {
  const listener = jest.fn();
  mockResult(Notifications.getLastNotificationResponse, {
    notification: { request: { content: { data: { linkPath: '/deadlines/a' } } } },
  });

  device.notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/deadlines/a');
});

it('takes the first email and phone of a contact', async () => {
  const details = { fullName: 'Riley Sandoval', emails: [{ address: 'riley@title.example' }], phones: [] };
  mockResult(Contacts.requestPermissionsAsync, { granted: true });
  mockResult(Contacts.Contact.presentPicker, { getDetails: async () => details });

  expect(await device.pickContact()).toEqual({
    name: 'Riley Sandoval',
    company: null,
    email: 'riley@title.example',
    phone: null,
  });
});

it('opens the calendar form in the time zone of the event', async () => {
  const startAt = new Date('2027-02-26T16:00:00Z');

  await device.addCalendarEvent({ title: 'Closing', startAt, endAt: startAt, timezone: 'America/Chicago' });

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ startDate: startAt, timeZone: 'America/Chicago' }),
  );
});

it('reports the date that the picker shows, even late in the evening', () => {
  const onChange = jest.fn();
  render(
    <device.DateTimePicker
      label="Closing"
      mode="date"
      value="2027-02-25"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 1, 26, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-02-26');
});

it('does not reopen the Android dialog when the form renders again', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const buildPicker = () => (
    <device.DateTimePicker
      label="Closing"
      mode="date"
      value="2027-02-25"
      onChange={jest.fn()}
      onClose={jest.fn()}
    />
  );
  render(buildPicker());
  const initialProps = screen.UNSAFE_getByType(DateTimePicker).props;

  screen.rerender(buildPicker());
  platform.restore();

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toEqual(initialProps);
});
