import type { Deadline, DeadlineReminder } from '@/api/generated/api.schemas';

export function buildDeadline(overrides: Partial<Deadline> = {}): Deadline {
  return {
    id: 'deadline-1',
    transactionId: 'transaction-1',
    address: '4128 Linden Avenue',
    timezone: 'America/Chicago',
    title: 'Inspection ends',
    deadlineType: 'inspection',
    dueAt: '2027-01-21T23:00:00+00:00',
    done: false,
    doneAt: null,
    cancelled: false,
    remindDaysBefore: 1,
    anchor: 'acceptance',
    dayCount: 10,
    dayUnit: 'calendar',
    documentName: null,
    documentReceivedOn: null,
    explanation: null,
    manuallyEdited: false,
    updatedAt: '2027-01-11T16:00:00+00:00',
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<DeadlineReminder> = {}): DeadlineReminder {
  return {
    deadlineId: 'deadline-1',
    title: 'Inspection ends: due tomorrow',
    body: '4128 Linden Avenue · Wednesday, January 21, 2099 at 5:00 PM CST',
    remindAt: '2099-01-20T09:00:00-06:00',
    linkPath: '/deadlines/deadline-1',
    ...overrides,
  };
}
