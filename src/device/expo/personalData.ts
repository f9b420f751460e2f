import * as Calendar from 'expo-calendar/legacy';
import * as Contacts from 'expo-contacts';
import { Platform } from 'react-native';

import type { DeviceServices } from '../types';

// From this version, the system's event form needs no calendar permission.
const IOS_VERSION_WITH_PRIVATE_EVENT_FORM = 17;

export const pickContact: DeviceServices['pickContact'] = async () => {
  const { granted } = await Contacts.requestPermissionsAsync();
  if (!granted) return 'denied';
  const contact = await Contacts.Contact.presentPicker();
  if (!contact) return 'cancelled';
  const { FULL_NAME, COMPANY, EMAILS, PHONES } = Contacts.ContactField;
  const details = await contact.getDetails([FULL_NAME, COMPANY, EMAILS, PHONES]);
  return {
    name: details.fullName ?? '',
    company: details.company ?? null,
    email: details.emails[0]?.address ?? null,
    phone: details.phones[0]?.number ?? null,
  };
};

/** Opens the system's event form, so that the app never reads the user's calendar. */
export const addCalendarEvent: DeviceServices['addCalendarEvent'] = async (event) => {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < IOS_VERSION_WITH_PRIVATE_EVENT_FORM) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) return 'denied';
  }
  const { title, startAt, endAt, timezone, location, notes } = event;
  await Calendar.createEventInCalendarAsync({
    title,
    startDate: startAt,
    endDate: endAt,
    timeZone: timezone,
    location,
    notes,
  });
  return 'opened';
};
