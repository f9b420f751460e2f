import { TextInput } from 'react-native';

import type { DateTimePickerProps, DeviceServices } from '@/device';

function FakeDateTimePicker({ label, value, onChange, onClose }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`${label} picker`}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onClose();
      }}
    />
  );
}

/** Each service is a Jest mock: change one with `jest.mocked(getDevice().confirmAction)`. */
export function createFakeDevice(): DeviceServices {
  const secrets = new Map<string, string>();
  const createPicker = () => jest.fn().mockResolvedValue({ status: 'cancelled' });
  return {
    deviceName: 'Test phone',
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    subscribeToConnection: jest.fn(() => jest.fn()),
    confirmAction: jest.fn().mockResolvedValue(true),
    DateTimePicker: FakeDateTimePicker,
    files: {
      pickDocuments: createPicker(),
      pickPhotos: createPicker(),
      takePhoto: createPicker(),
      shrinkPhoto: jest.fn(async (file) => file),
      appendToFormData: jest.fn(async (formData, partName, file) => formData.append(partName, file.name)),
      shareDownload: jest.fn().mockResolvedValue(undefined),
      clearDownloads: jest.fn(),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      replaceScheduled: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: jest.fn(() => jest.fn()),
      defineBackgroundRefresh: jest.fn(),
    },
    pickContact: jest.fn().mockResolvedValue('cancelled'),
    addCalendarEvent: jest.fn().mockResolvedValue('opened'),
    browser: {
      openPage: jest.fn().mockResolvedValue(undefined),
      createAppLink: (path) => `dormer://${path.replace(/^\//, '')}`,
      openAuthSession: jest.fn().mockResolvedValue(null),
    },
    passkeys: { isSupported: jest.fn(() => true), create: jest.fn(), get: jest.fn() },
  };
}
