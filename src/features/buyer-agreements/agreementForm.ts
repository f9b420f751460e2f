import { z } from 'zod';

import type { BuyerAgreement, Office } from '@/api/generated/api.schemas';
import { addCalendarDays, countDaysBetween, getToday } from '@/lib/dates';
import {
  optionalEmailSchema,
  optionalPhoneSchema,
  optionalTextSchema,
  requireText,
  requireValue,
} from '@/lib/validation';

export const MAX_BUYER_COUNT = 6;
const DEFAULT_TERM_DAY_COUNT = 90;

export const agreementSchema = z
  .object({
    buyers: z.array(
      z.object({
        name: requireText('Enter the buyer’s full name.'),
        email: optionalEmailSchema,
        phone: optionalPhoneSchema,
      }),
    ),
    isFlatFee: z.boolean(),
    compensationBasisPoints: z.number().nullable(),
    compensationCents: z.number().nullable(),
    startsOn: requireValue(z.string(), 'Choose the first day.'),
    expiresOn: requireValue(z.string(), 'Choose the last day.'),
    isExclusive: z.boolean(),
    stateCode: requireText('Enter a two-letter state, like MN.'),
    searchArea: optionalTextSchema,
    protectionDayCount: z.number().nullable(),
    additionalTerms: optionalTextSchema,
    formAnswers: z.record(z.string(), z.string()),
  })
  .refine((values) => values.isFlatFee || values.compensationBasisPoints !== null, {
    path: ['compensationBasisPoints'],
    message: 'Enter the rate that you agreed on.',
  })
  .refine((values) => !values.isFlatFee || values.compensationCents !== null, {
    path: ['compensationCents'],
    message: 'Enter the fee that you agreed on.',
  })
  .transform(({ isFlatFee, ...values }) => ({
    ...values,
    compensationBasisPoints: isFlatFee ? null : values.compensationBasisPoints,
    compensationCents: isFlatFee ? values.compensationCents : null,
    protectionDayCount: values.protectionDayCount ?? 0,
  }));

export type AgreementValues = z.input<typeof agreementSchema>;

/** A term includes both its first and its last day. */
export function calculateLastDay(startsOn: string, termDayCount: number): string {
  return addCalendarDays(startsOn, termDayCount - 1);
}

export function buildBuyerValues(name = ''): AgreementValues['buyers'][number] {
  return { name, email: '', phone: '' };
}

/** Suggests no compensation, because that is negotiated with each buyer. */
export function buildNewValues(office: Office, buyerNames: string[]): AgreementValues {
  const today = getToday(office.timezone);
  return {
    buyers: buyerNames.slice(0, MAX_BUYER_COUNT).map((name) => buildBuyerValues(name)),
    isFlatFee: false,
    compensationBasisPoints: null,
    compensationCents: null,
    startsOn: today,
    expiresOn: calculateLastDay(today, DEFAULT_TERM_DAY_COUNT),
    isExclusive: true,
    stateCode: office.stateCode,
    searchArea: '',
    protectionDayCount: null,
    additionalTerms: '',
    formAnswers: {},
  };
}

export function buildEditValues(agreement: BuyerAgreement): AgreementValues {
  return {
    buyers: agreement.buyers.map(({ name, email, phone }) => ({
      name,
      email: email ?? '',
      phone: phone ?? '',
    })),
    isFlatFee: agreement.compensationCents !== null,
    compensationBasisPoints: agreement.compensationBasisPoints,
    compensationCents: agreement.compensationCents,
    startsOn: agreement.startsOn,
    expiresOn: agreement.expiresOn,
    isExclusive: agreement.isExclusive,
    stateCode: agreement.stateCode,
    searchArea: agreement.searchArea ?? '',
    protectionDayCount: agreement.protectionDayCount || null,
    additionalTerms: agreement.additionalTerms ?? '',
    formAnswers: agreement.formAnswers,
  };
}

/** The same terms and length, starting when the earlier agreement stops. */
export function buildRenewalValues(agreement: BuyerAgreement, today: string): AgreementValues {
  const startsOn = agreement.status === 'signed' ? addCalendarDays(agreement.expiresOn, 1) : today;
  const termDayCount = countDaysBetween(agreement.startsOn, agreement.expiresOn) + 1;
  return { ...buildEditValues(agreement), startsOn, expiresOn: calculateLastDay(startsOn, termDayCount) };
}
