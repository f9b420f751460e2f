import { addHours, addMinutes, startOfHour } from 'date-fns';
import { z } from 'zod';

import type { ShowingRequestInput } from '@/api/generated/api.schemas';
import { addCalendarDays, buildInstant, getCalendarDate, getClockTime } from '@/lib/dates';
import { optionalPhoneSchema, optionalTextSchema, requireText } from '@/lib/validation';

const DEFAULT_LEAD_HOURS = 2;
const EARLIEST_DEFAULT_TIME = '09:00';
const LATEST_DEFAULT_TIME = '19:00';

export const requestSchema = z
  .object({
    propertySource: z.enum(['transaction', 'address']),
    transactionId: z.string().nullable(),
    address: optionalTextSchema,
    windowStart: z.string(),
    durationMinutes: z.number(),
    clientName: requireText('Say who they’ll meet.'),
    clientPhone: optionalPhoneSchema,
    accessNotes: optionalTextSchema,
    notes: optionalTextSchema,
  })
  .refine((values) => values.propertySource !== 'transaction' || values.transactionId !== null, {
    path: ['transactionId'],
    message: 'Choose a transaction.',
  })
  .refine((values) => values.propertySource !== 'address' || values.address !== null, {
    path: ['address'],
    message: 'Enter the address.',
  });

export type RequestValues = z.input<typeof requestSchema>;

/** A whole hour that is one to two hours away, or the next morning if that falls at night. */
export function getDefaultWindowStart(now: Date, timezone: string): string {
  const instant = startOfHour(addHours(now, DEFAULT_LEAD_HOURS)).toISOString();
  const [date, time] = [getCalendarDate(instant, timezone), getClockTime(instant, timezone)];
  if (time < EARLIEST_DEFAULT_TIME) return buildInstant(date, EARLIEST_DEFAULT_TIME, timezone);
  if (time > LATEST_DEFAULT_TIME)
    return buildInstant(addCalendarDays(date, 1), EARLIEST_DEFAULT_TIME, timezone);
  return instant;
}

export function buildDefaultValues(transactionId: string | null, timezone: string): RequestValues {
  return {
    propertySource: 'transaction',
    transactionId,
    address: '',
    windowStart: getDefaultWindowStart(new Date(), timezone),
    durationMinutes: 60,
    clientName: '',
    clientPhone: '',
    accessNotes: '',
    notes: '',
  };
}

export function buildRequestInput(
  values: z.output<typeof requestSchema>,
  expectedFeeCents: number,
): ShowingRequestInput {
  const { propertySource, transactionId, address, durationMinutes, ...details } = values;
  return {
    ...details,
    ...(propertySource === 'transaction' ? { transactionId } : { address }),
    windowEnd: addMinutes(values.windowStart, durationMinutes).toISOString(),
    expectedFeeCents,
  };
}
