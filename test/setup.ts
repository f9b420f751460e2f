import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { setApiUrl } from '@/api/client';
import { useLoginStore } from '@/api/login';
import { installDevice } from '@/device';

import { API_URL, mockServer } from './api';
import { createFakeDevice } from './fakeDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('sonner-native', () => ({
  toast: { success: jest.fn(), error: jest.fn(), dismiss: jest.fn() },
  Toaster: () => null,
}));
// FlashList needs measured layouts; FlatList takes the same props and does not.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
// A route's navigator, and a screen's back guard, are covered end to end.
jest.mock('expo-router', () => ({
  router: {
    push: jest.fn(),
    replace: jest.fn(),
    navigate: jest.fn(),
    back: jest.fn(),
    dismissTo: jest.fn(),
    setParams: jest.fn(),
    canGoBack: () => true,
  },
  useLocalSearchParams: jest.fn(() => ({})),
  useNavigation: jest.fn(),
  useFocusEffect: jest.fn(),
  useIsFocused: () => true,
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setApiUrl(API_URL);
  installDevice(createFakeDevice());
  onlineManager.setOnline(true);
  useLoginStore.setState(useLoginStore.getInitialState());
});

afterEach(() => mockServer.resetHandlers());

afterAll(() => mockServer.close());
