import { addHours, addMinutes, startOfHour } from 'date-fns';
import { z } from 'zod';

import type { ShowingRequestInput } from '@/api/generated/api.schemas';
import { optionalPhoneSchema, optionalTextSchema, requireText } from '@/lib/validation';

const DEFAULT_LEAD_HOURS = 2;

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

export function buildDefaultValues(transactionId: string | null): RequestValues {
  return {
    propertySource: 'transaction',
    transactionId,
    address: '',
    windowStart: startOfHour(addHours(new Date(), DEFAULT_LEAD_HOURS)).toISOString(),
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
