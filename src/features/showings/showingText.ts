import { differenceInMinutes } from 'date-fns';

import type { Showing, ShowingClientInterest, ShowingRecipientStatus } from '@/api/generated/api.schemas';
import type { Option, TagProps } from '@/components/ui';
import { getListingPhotoPath } from '@/features/listings';
import { formatInstant, formatRelativeDate, formatTime, getCalendarDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { capitalize, formatCount } from '@/lib/text';

export const INTEREST_OPTIONS: Option<ShowingClientInterest>[] = [
  { value: 'high', label: 'Very interested' },
  { value: 'medium', label: 'Undecided' },
  { value: 'low', label: 'Not for them' },
];

export const RECIPIENT_TAGS: Record<ShowingRecipientStatus, TagProps> = {
  pending: { label: 'No answer yet', tone: 'pending' },
  declined: { label: 'Declined' },
  accepted: { label: 'Accepted', tone: 'positive' },
  taken: { label: 'Asked earlier' },
  withdrawn: { label: 'Gave it up', tone: 'warning' },
};

const STATUS_TAGS: Record<Showing['status'], TagProps> = {
  open: { label: 'Nobody available', tone: 'warning' },
  offered: { label: 'Asking agents', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'positive' },
  completed: { label: 'Completed', tone: 'positive' },
  cancelled: { label: 'Cancelled' },
  expired: { label: 'Expired' },
};

export function isUnassigned({ status }: Showing): boolean {
  return status === 'open' || status === 'offered';
}

export function hasStarted(showing: Showing, now: string): boolean {
  return Date.parse(showing.windowStart) <= Date.parse(now);
}

export function isAnswerable(showing: Showing, now: string): boolean {
  return showing.status === 'offered' && showing.invitationStatus === 'pending' && !hasStarted(showing, now);
}

/** Whether the member can still answer, cancel or complete the showing. */
export function isActionable(showing: Showing, now: string): boolean {
  if (showing.role === 'invitee') return isAnswerable(showing, now);
  return isUnassigned(showing) || showing.status === 'accepted';
}

export function getStatusTag(showing: Showing, now: string): TagProps {
  if (showing.role === 'invitee') return getInviteeTag(showing, now);
  if (showing.role === 'assignee' && showing.status === 'accepted' && hasStarted(showing, now)) {
    return { label: 'Feedback due', tone: 'warning' };
  }
  return STATUS_TAGS[showing.status];
}

function getInviteeTag(showing: Showing, now: string): TagProps {
  if (isAnswerable(showing, now)) return { label: 'Needs an answer', tone: 'accent' };
  if (showing.invitationStatus === 'taken') return { label: 'Already taken' };
  if (showing.invitationStatus === 'declined') return { label: 'Declined' };
  if (showing.invitationStatus === 'withdrawn') return { label: 'Gave it up' };
  return STATUS_TAGS[showing.status === 'cancelled' ? 'cancelled' : 'expired'];
}

export function getPhotoPath({ photoListingId }: Showing): string | null {
  return photoListingId && getListingPhotoPath({ id: photoListingId, hasPhoto: true });
}

/** Returns `3:00 – 4:00 PM` or `11:00 AM – 12:00 PM`. */
export function formatTimeRange({ windowStart, windowEnd, timezone }: Showing): string {
  const [startTime, endTime] = [formatTime(windowStart, timezone), formatTime(windowEnd, timezone)];
  const meridiem = endTime.slice(-' PM'.length);
  return `${startTime.replace(meridiem, '')} – ${endTime}`;
}

/** Returns `Today, 3:00 – 4:00 PM`. */
export function formatWindow(showing: Showing): string {
  const calendarDate = getCalendarDate(showing.windowStart, showing.timezone);
  return `${capitalize(formatRelativeDate(calendarDate, showing.timezone))}, ${formatTimeRange(showing)}`;
}

/** An invitation stays valid after `replyBy`, when more agents are asked. */
export function describeReplyTime({ replyBy }: Showing, now: string): string {
  const minuteCount = replyBy ? differenceInMinutes(replyBy, now, { roundingMethod: 'ceil' }) : 0;
  return minuteCount > 0 ? `Reply in ${minuteCount} min` : 'Still open';
}

/** One sentence on where the request stands, for the member who reads it. */
export function describeShowing(showing: Showing, now: string): string {
  if (showing.role === 'requester') return describeRequest(showing, now);
  if (showing.status === 'cancelled') return 'This request was cancelled.';
  return showing.role === 'assignee' ? describeAssignment(showing, now) : describeInvitation(showing, now);
}

function describeRequest(showing: Showing, now: string): string {
  const assigneeName = showing.assignee?.name ?? '';
  const startText = formatInstant(showing.windowStart, showing.timezone);
  switch (showing.status) {
    case 'open':
      return `Nobody is available right now. We’ll keep looking until ${startText}.`;
    case 'offered':
      return describeRouting(showing);
    case 'accepted':
      return hasStarted(showing, now)
        ? `Waiting for feedback from ${assigneeName}.`
        : `${assigneeName} will meet your client ${startText}.`;
    case 'completed':
      return `${assigneeName} showed the home. The fee is ${formatCents(showing.feeCents)}.`;
    case 'cancelled':
      return 'This request was cancelled. You owe no fee.';
    case 'expired':
      return 'Nobody accepted in time. You owe no fee.';
  }
}

function describeRouting({ routedTo, nextBatchAt, timezone }: Showing): string {
  const pendingCount = routedTo.filter((recipient) => recipient.status === 'pending').length;
  const nextStep = nextBatchAt ? ` We’ll ask more at ${formatTime(nextBatchAt, timezone)}.` : '';
  return `Waiting on ${formatCount(pendingCount, 'agent')}.${nextStep}`;
}

function describeAssignment(showing: Showing, now: string): string {
  if (showing.status === 'completed') return `You earned ${formatCents(showing.feeCents)} for this showing.`;
  return hasStarted(showing, now)
    ? `Tell ${showing.requester.name} how it went.`
    : `Meet ${showing.client?.name} ${formatInstant(showing.windowStart, showing.timezone)}.`;
}

function describeInvitation(showing: Showing, now: string): string {
  if (isAnswerable(showing, now)) return `${showing.requester.name} needs help. The first to accept gets it.`;
  if (showing.invitationStatus === 'taken') return 'A colleague accepted first.';
  if (showing.invitationStatus === 'declined') return 'You declined this request.';
  return showing.invitationStatus === 'withdrawn'
    ? 'You gave up this showing.'
    : 'Its start time has passed.';
}
