import { addMinutes } from 'date-fns';

import type { Showing } from '@/api/generated/api.schemas';

/** An unanswered invitation to a showing that starts in two hours. */
export function buildShowing(overrides: Partial<Showing> = {}): Showing {
  const getInstant = (minuteOffset: number) => addMinutes(new Date(), minuteOffset).toISOString();
  return {
    id: 'showing-1',
    role: 'invitee',
    status: 'offered',
    address: '77 Harbor Lane',
    city: 'Minneapolis',
    photoListingId: null,
    timezone: 'America/Chicago',
    windowStart: getInstant(120),
    windowEnd: getInstant(180),
    notes: null,
    feeCents: 50_00,
    requester: { name: 'Daniel Okafor', phone: null },
    invitationStatus: 'pending',
    replyBy: getInstant(24),
    assignee: null,
    client: null,
    accessNotes: null,
    feedback: null,
    clientInterest: null,
    transactionId: null,
    routedTo: [],
    nextBatchAt: null,
    ...overrides,
  };
}
