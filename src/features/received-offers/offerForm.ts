/** The values of the form for a received offer. They have the request's shape, so server errors find their fields. */
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  type ReceivedOfferDetail,
  type ReceivedOfferInput,
  ReceivedTermsInputFinancing,
} from '@/api/generated/api.schemas';
import { optionalEmailSchema, optionalPhoneSchema, optionalTextSchema, requireValue } from '@/lib/validation';

const optionalNumber = z.number().nullable();
const optionalDate = z.string().nullable();

export const receivedOfferSchema = z.object({
  documentId: z.string().nullable(),
  terms: z.object({
    buyerNames: z.array(z.string().trim()).transform((names, context) => {
      const enteredNames = names.filter((name) => name !== '');
      if (enteredNames.length === 0)
        context.addIssue({ code: 'custom', path: [0], message: 'Enter the buyer’s name.' });
      return enteredNames;
    }),
    agentName: optionalTextSchema,
    agentBrokerageName: optionalTextSchema,
    agentEmail: optionalEmailSchema,
    agentPhone: optionalPhoneSchema,
    priceCents: requireValue(z.number(), 'Enter the price.'),
    sellerConcessionCents: optionalNumber,
    compensationBasisPoints: optionalNumber,
    compensationCents: optionalNumber,
    escalationIncrementCents: optionalNumber,
    escalationCapCents: optionalNumber,
    earnestCents: requireValue(z.number(), 'Enter the amount, or $0.'),
    earnestDayCount: optionalNumber,
    optionFeeCents: optionalNumber,
    optionDayCount: optionalNumber,
    financing: requireValue(z.enum(ReceivedTermsInputFinancing), 'Choose how they will pay.'),
    otherFinancing: z.enum(['usda', 'seller_financing', 'assumption']).nullable(),
    downPaymentBasisPoints: optionalNumber,
    downPaymentCents: optionalNumber,
    contingencyDayCounts: z.object({
      inspection: optionalNumber,
      leadPaint: optionalNumber,
      appraisal: optionalNumber,
      financing: optionalNumber,
      title: optionalNumber,
      hoaReview: optionalNumber,
      insurance: optionalNumber,
      saleOfHome: optionalNumber,
    }),
    closeDate: requireValue(z.string(), 'Choose the closing date.'),
    possessionOn: optionalDate,
    expiresAt: optionalDate,
    additionalTerms: optionalTextSchema,
  }),
}) satisfies z.ZodType<ReceivedOfferInput>;

export type ReceivedOfferValues = z.input<typeof receivedOfferSchema>;
export type ReceivedOfferControl = Control<
  ReceivedOfferValues,
  unknown,
  z.output<typeof receivedOfferSchema>
>;

// No term has a default: each must be read from the offer, or a deadline could be counted from a guess.
const EMPTY_TERMS: ReceivedOfferValues['terms'] = {
  buyerNames: [''],
  agentName: '',
  agentBrokerageName: '',
  agentEmail: '',
  agentPhone: '',
  priceCents: null,
  sellerConcessionCents: null,
  compensationBasisPoints: null,
  compensationCents: null,
  escalationIncrementCents: null,
  escalationCapCents: null,
  earnestCents: null,
  earnestDayCount: null,
  optionFeeCents: null,
  optionDayCount: null,
  financing: null,
  otherFinancing: null,
  downPaymentBasisPoints: null,
  downPaymentCents: null,
  contingencyDayCounts: {
    inspection: null,
    leadPaint: null,
    appraisal: null,
    financing: null,
    title: null,
    hoaReview: null,
    insurance: null,
    saleOfHome: null,
  },
  closeDate: null,
  possessionOn: null,
  expiresAt: null,
  additionalTerms: '',
};

export function buildDefaultValues(offer?: ReceivedOfferDetail): ReceivedOfferValues {
  if (!offer) return { documentId: null, terms: EMPTY_TERMS };
  const { terms, documentId } = offer;
  return {
    documentId,
    terms: {
      ...terms,
      agentName: terms.agentName ?? '',
      agentBrokerageName: terms.agentBrokerageName ?? '',
      agentEmail: terms.agentEmail ?? '',
      agentPhone: terms.agentPhone ?? '',
      additionalTerms: terms.additionalTerms ?? '',
    },
  };
}
