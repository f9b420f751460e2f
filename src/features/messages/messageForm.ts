import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { ClientMessageInputChannel } from '@/api/generated/api.schemas';
import { optionalTextSchema } from '@/lib/validation';

export const messageSchema = z
  .object({
    partyId: z.string(),
    channel: z.enum(ClientMessageInputChannel),
    note: optionalTextSchema,
    isScheduled: z.boolean(),
    sendAt: z.string().nullable(),
    periodDays: z.number(),
    feedbackIds: z.array(z.string()),
    vendorIds: z.array(z.string()),
    reviewUrl: optionalTextSchema,
  })
  .transform(({ isScheduled, sendAt, ...values }) => ({ ...values, sendAt: isScheduled ? sendAt : null }));

export type MessageValues = z.input<typeof messageSchema>;
export type MessageControl = Control<MessageValues, unknown, FieldValues>;
