import { z } from 'zod';

import type { Contingencies, OfferTerms } from '@/api/generated/api.schemas';
import { optionalTextSchema, requireValue } from '@/lib/validation';

export const CONTINGENCY_NAMES = [
  'inspection',
  'leadPaint',
  'appraisal',
  'financing',
  'title',
  'hoaReview',
  'insurance',
  'saleOfHome',
] as const satisfies (keyof Contingencies)[];

const optionalNumberSchema = z.number().nullable();

/** `terms` has the paths of the API's terms, so that the server's errors land under the right inputs. */
export const counterSchema = z.object({
  keepsEscalation: requireValue(z.boolean(), 'Say whether the counter keeps it.'),
  terms: z.object({
    priceCents: requireValue(z.number(), 'Enter the price.'),
    escalationCapCents: optionalNumberSchema,
    sellerConcessionCents: optionalNumberSchema,
    compensationBasisPoints: optionalNumberSchema,
    compensationCents: optionalNumberSchema,
    earnestCents: requireValue(z.number(), 'Enter the earnest money, or $0.'),
    earnestDayCount: optionalNumberSchema,
    earnestHolder: optionalTextSchema,
    optionFeeCents: optionalNumberSchema,
    optionDayCount: optionalNumberSchema,
    closeDate: requireValue(z.string(), 'Choose the closing date.'),
    possessionOn: z.string().nullable(),
    expiresAt: z.string().nullable(),
    contingencies: z.record(
      z.enum(CONTINGENCY_NAMES),
      z.object({ choice: z.enum(['included', 'waived']).nullable(), dayCount: optionalNumberSchema }),
    ),
    property: z.object({ inclusions: optionalTextSchema, exclusions: optionalTextSchema }),
    additionalTerms: optionalTextSchema,
  }),
});

export type CounterValues = z.input<typeof counterSchema>;
export type CounterOutput = z.output<typeof counterSchema>;

/** Starts from the terms that the seller answers. The expiry is the counter's own, so it starts empty. */
export function buildCounterValues(terms: OfferTerms): CounterValues {
  return {
    keepsEscalation: terms.escalationCapCents ? null : false,
    terms: {
      ...terms,
      expiresAt: null,
      earnestHolder: terms.earnestHolder ?? '',
      property: { inclusions: terms.property.inclusions ?? '', exclusions: terms.property.exclusions ?? '' },
      additionalTerms: terms.additionalTerms ?? '',
    },
  };
}

export function applyCounter(baseTerms: OfferTerms, { terms, keepsEscalation }: CounterOutput): OfferTerms {
  return {
    ...baseTerms,
    ...terms,
    property: { ...baseTerms.property, ...terms.property },
    ...(!keepsEscalation && { escalationIncrementCents: null, escalationCapCents: null }),
  };
}
