import * as Passkeys from 'react-native-passkeys';

import type { DeviceServices } from '@/device';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { showDialog } from './dialogs';
import { browserFileServices } from './files';
import { browserNotificationServices } from './notifications';

const POPUP_POLL_INTERVAL_MS = 100;
const SAMPLE_CONTACT = {
  name: 'Riley Sandoval',
  company: 'North Star Title',
  email: 'riley@northstartitle.example',
  phone: '(612) 555-0177',
};

/** Opens a popup, and watches it until it is back on this origin or closed. */
function openAuthSession(url: string, redirectUrl: string): Promise<string | null> {
  const popup = window.open(url, '_blank', 'width=390,height=700');
  function readPopupUrl(): string {
    try {
      return popup?.location.href ?? '';
    } catch {
      // The popup is on another origin.
      return '';
    }
  }
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      const popupUrl = readPopupUrl();
      if (popup && !popup.closed && !popupUrl.startsWith(redirectUrl)) return;
      clearInterval(timer);
      popup?.close();
      resolve(popupUrl.startsWith(redirectUrl) ? popupUrl : null);
    }, POPUP_POLL_INTERVAL_MS);
  });
}

export const browserDeviceServices: DeviceServices = {
  deviceName: 'Browser preview',
  secureStore: {
    getItem: (key) => Promise.resolve(localStorage.getItem(`secure.${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure.${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure.${key}`)),
  },
  // `preview.isOffline` outlasts a reload, which the browser's own offline mode prevents.
  subscribeToConnection(listener) {
    const reportConnection = () =>
      listener(navigator.onLine && localStorage.getItem('preview.isOffline') !== 'true');
    const controller = new AbortController();
    addEventListener('online', reportConnection, { signal: controller.signal });
    addEventListener('offline', reportConnection, { signal: controller.signal });
    reportConnection();
    return () => controller.abort();
  },
  confirmAction: showDialog,
  DateTimePicker: BrowserDateTimePicker,
  files: browserFileServices,
  notifications: browserNotificationServices,
  pickContact: () => Promise.resolve(SAMPLE_CONTACT),
  async addCalendarEvent({ title, startAt }) {
    await showDialog({ title, message: startAt.toLocaleString(), confirmLabel: 'Add event' });
    return 'opened';
  },
  browser: {
    openPage: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
    createAppLink: (path) => new URL(path, location.origin).href,
    openAuthSession,
  },
  passkeys: Passkeys,
};
