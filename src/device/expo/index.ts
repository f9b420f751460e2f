import NetInfo from '@react-native-community/netinfo';
import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Alert } from 'react-native';

import type { DeviceServices } from '../types';
import { expoFileServices } from './files';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { expoNotificationServices } from './notifications';
import { expoPasskeys } from './passkeys';
import { addCalendarEvent, pickContact } from './personalData';

// Readable by the background refresh while the phone is locked, and never restored to another phone.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// NetInfo's reachability check would poll a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const expoDeviceServices: DeviceServices = {
  deviceName: Device.modelName,
  secureStore: {
    getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
  },
  subscribeToConnection: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  confirmAction: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  DateTimePicker: NativeDateTimePicker,
  files: expoFileServices,
  notifications: expoNotificationServices,
  pickContact,
  addCalendarEvent,
  browser: {
    async openPage(url) {
      await WebBrowser.openBrowserAsync(url);
    },
    createAppLink: (path) => Linking.createURL(path),
    async openAuthSession(url, redirectUrl) {
      const result = await WebBrowser.openAuthSessionAsync(url, redirectUrl);
      return result.type === 'success' ? result.url : null;
    },
  },
  passkeys: expoPasskeys,
};
