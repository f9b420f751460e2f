/** The values that New transaction and Edit details share. */
import { z } from 'zod';

import { type TransactionOverview, TransactionOverviewSide } from '@/api/generated/api.schemas';
import type { ZodForm } from '@/components/form';
import { formatCents } from '@/lib/money';
import { joinWithAnd } from '@/lib/text';
import { optionalTextSchema, requireText, requireValue } from '@/lib/validation';

const STATE_MESSAGE = 'Enter a two-letter state, like MN.';

export const transactionFormSchema = z.object({
  mlsNumber: optionalTextSchema,
  address: requireText('Enter the street address.'),
  city: optionalTextSchema,
  stateCode: optionalTextSchema.pipe(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, STATE_MESSAGE)
      .nullable(),
  ),
  postalCode: optionalTextSchema.pipe(
    z
      .string()
      .regex(/^\d{5}(-?\d{4})?$/, 'Enter a 5-digit ZIP code.')
      .nullable(),
  ),
  side: requireValue(z.enum(TransactionOverviewSide), 'Choose who you represent.'),
  priceCents: requireValue(z.number().positive('Enter a price above $0.'), 'Enter the price.'),
  county: optionalTextSchema,
  yearBuilt: z.number().min(1600, 'Enter a four-digit year, like 1926.').nullable(),
  bedroomCount: z.number().nullable(),
  bathroomCount: z.number().nullable(),
  hasHoa: z.boolean().nullable(),
  hasWell: z.boolean().nullable(),
  hasSeptic: z.boolean().nullable(),
});

export type TransactionFormInput = z.input<typeof transactionFormSchema>;
export type TransactionValues = z.output<typeof transactionFormSchema>;
export type TransactionForm = ZodForm<TransactionFormInput, TransactionValues>;

const FIELD_NAMES = transactionFormSchema.keyof().options;

const FIELD_LABELS: Record<keyof TransactionValues, string> = {
  mlsNumber: 'MLS number',
  address: 'address',
  city: 'city',
  stateCode: 'state',
  postalCode: 'ZIP code',
  side: 'side',
  priceCents: 'price',
  county: 'county',
  yearBuilt: 'year built',
  bedroomCount: 'bedrooms',
  bathroomCount: 'bathrooms',
  hasHoa: 'HOA',
  hasWell: 'well',
  hasSeptic: 'septic',
};

export function buildFormInput(transaction?: TransactionOverview): TransactionFormInput {
  return {
    mlsNumber: transaction?.mlsNumber ?? '',
    address: transaction?.address ?? '',
    city: transaction?.city ?? '',
    stateCode: transaction?.stateCode ?? '',
    postalCode: transaction?.postalCode ?? '',
    side: transaction?.side ?? null,
    priceCents: transaction?.priceCents ?? null,
    county: transaction?.county ?? '',
    yearBuilt: transaction?.yearBuilt ?? null,
    bedroomCount: transaction?.bedroomCount ?? null,
    bathroomCount: transaction?.bathroomCount ?? null,
    hasHoa: transaction?.hasHoa ?? null,
    hasWell: transaction?.hasWell ?? null,
    hasSeptic: transaction?.hasSeptic ?? null,
  };
}

/** Returns the changed values only, and a description of them for the sync screens. */
export function getChanges(transaction: TransactionOverview, formValues: TransactionValues) {
  const values = { ...formValues, stateCode: formValues.stateCode ?? transaction.stateCode };
  const changedNames = FIELD_NAMES.filter((name) => values[name] !== transaction[name]);
  const descriptions = changedNames.map((name) => `${FIELD_LABELS[name]} to ${formatValue(values, name)}`);
  return {
    values: Object.fromEntries(changedNames.map((name) => [name, values[name]])),
    summary: `Change the ${joinWithAnd(descriptions)}`,
  };
}

function formatValue(values: TransactionValues, name: keyof TransactionValues): string {
  if (name === 'priceCents') return formatCents(values.priceCents);
  const value = values[name];
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String(value ?? 'unknown');
}
