import type { ComponentType } from 'react';
import type * as Passkeys from 'react-native-passkeys';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
}

export type PickResult =
  { status: 'picked'; files: LocalFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileServices {
  pickDocuments: (options: { mimeTypes: string[]; multiple: boolean }) => Promise<PickResult>;
  pickPhotos: (options: { multiple: boolean }) => Promise<PickResult>;
  takePhoto: () => Promise<PickResult>;
  /** Returns a JPEG whose longer side is at most `maxPixels`. */
  shrinkPhoto: (file: LocalFile, maxPixels: number) => Promise<LocalFile>;
  appendToFormData: (formData: FormData, partName: string, file: LocalFile) => Promise<void>;
  /** Downloads a file and opens the share sheet. */
  shareDownload: (download: FileDownload) => Promise<void>;
  clearDownloads: () => void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  /** The screen that a tap opens. */
  linkPath: string;
}

export interface NotificationServices {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  replaceScheduled: (notifications: LocalNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (linkPath: string) => void) => () => void;
  /** Has the system run `refresh` periodically. Call it at startup, outside React. */
  defineBackgroundRefresh: (refresh: () => Promise<void>) => void;
}

export interface PickedContact {
  name: string;
  company: string | null;
  email: string | null;
  phone: string | null;
}

export interface CalendarEvent {
  title: string;
  startAt: Date;
  endAt: Date;
  timezone: string;
  location?: string;
  notes?: string;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, so that the phone's time zone plays no part. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** What the app needs from the phone. Each entry point passes an implementation to `configureApp`. */
export interface DeviceServices {
  deviceName: string | null;
  secureStore: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribeToConnection: (listener: (isOnline: boolean) => void) => () => void;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileServices;
  notifications: NotificationServices;
  pickContact: () => Promise<PickedContact | 'cancelled' | 'denied'>;
  addCalendarEvent: (event: CalendarEvent) => Promise<'opened' | 'denied'>;
  browser: {
    openPage: (url: string) => Promise<void>;
    /** Returns the link to this app that `path` has. */
    createAppLink: (path: string) => string;
    /** Resolves with the link that the page redirected to, or `null` if the user closed it. */
    openAuthSession: (url: string, redirectUrl: string) => Promise<string | null>;
  };
  passkeys: Pick<typeof Passkeys, 'isSupported' | 'create' | 'get'>;
}
