import { z } from 'zod';

import { type TransactionOverview, TransactionOverviewSide } from '@/api/generated/api.schemas';
import type { QueuedMutation } from '@/offline/queuedMutation';

const valuesSchema = z.object({
  address: z.string(),
  city: z.string().nullable(),
  postalCode: z.string().nullable(),
  mlsNumber: z.string().nullable(),
  side: z.enum(TransactionOverviewSide),
  priceCents: z.number(),
});

const displayValuesSchema = z.object({
  ownerId: z.string(),
  ownerName: z.string(),
  stateCode: z.string(),
  timezone: z.string(),
});

/** Builds a transaction that the server has not seen. Its `updatedAt` is empty. */
export function buildQueuedTransaction(mutation: QueuedMutation): TransactionOverview | null {
  const values = valuesSchema.safeParse(mutation.values).data;
  const displayValues = displayValuesSchema.safeParse(mutation.displayValues).data;
  if (!values || !displayValues) return null;
  return {
    ...values,
    ...displayValues,
    id: mutation.recordId,
    status: 'listing',
    listingId: null,
    hasPhoto: false,
    acceptedOn: null,
    closeDate: null,
    requiresRetention: false,
    county: null,
    yearBuilt: null,
    bedroomCount: null,
    bathroomCount: null,
    hasHoa: null,
    hasWell: null,
    hasSeptic: null,
    onMarketOn: null,
    deadlineCount: 0,
    doneDeadlineCount: 0,
    nextDeadlineTitle: null,
    nextDeadlineType: null,
    nextDeadlineDueAt: null,
    archivedAt: null,
    createdAt: new Date(mutation.createdAt).toISOString(),
    updatedAt: '',
  };
}
