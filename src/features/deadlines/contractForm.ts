/** The values of the "Mark under contract" form, and the request that they become. */
import { z } from 'zod';

import {
  type PeriodSuggestion,
  TimelinePeriodInputDeadlineType,
  type TimelinePeriodInput,
  type TimelineInput,
} from '@/api/generated/api.schemas';
import { getCalendarDate, getClockTime } from '@/lib/dates';
import { requireValue } from '@/lib/validation';

import { countingOverrideSchema } from './countingOverride';

export const PERIOD_BASES = [
  'after_acceptance',
  'before_closing',
  'after_closing',
  'after_document',
] as const;

export type PeriodBasis = (typeof PERIOD_BASES)[number];

const BASIS_ANCHORS = {
  after_acceptance: 'acceptance',
  before_closing: 'closing',
  after_closing: 'closing',
  after_document: 'document',
} as const;

const periodSchema = z
  .object({
    deadlineType: z.enum(TimelinePeriodInputDeadlineType),
    title: z.string(),
    documentName: z.string().nullable(),
    isIncluded: z.boolean(),
    basis: z.enum(PERIOD_BASES),
    dayCount: z.number().nullable(),
  })
  .refine(({ isIncluded, dayCount }) => !isIncluded || dayCount !== null, {
    path: ['dayCount'],
    message: 'Enter the days, or uncheck this deadline.',
  });

export const contractSchema = z.object({
  acceptedOn: requireValue(z.string(), 'Choose the day of acceptance.'),
  closeDate: requireValue(z.string(), 'Choose the closing date.'),
  priceCents: requireValue(z.number().positive('Enter the contract price.'), 'Enter the contract price.'),
  periods: z.array(periodSchema),
  formOverride: countingOverrideSchema,
});

/** `closeDate` holds an instant while it is edited, so that closing can have a time. */
export type ContractValues = z.input<typeof contractSchema>;
export type PeriodValues = ContractValues['periods'][number];

export function buildPeriodValues(suggestion: PeriodSuggestion): PeriodValues {
  const { deadlineType, title, documentName, isUsual, anchor, dayCount } = suggestion;
  const basis = anchor === 'closing' && dayCount < 0 ? 'before_closing' : (`after_${anchor}` as const);
  return { deadlineType, title, documentName, isIncluded: isUsual, basis, dayCount: Math.abs(dayCount) };
}

export function describeBasis(basis: PeriodBasis, documentName: string | null): string {
  return {
    after_acceptance: 'after acceptance',
    before_closing: 'before closing',
    after_closing: 'after closing',
    after_document: `after the ${documentName ?? 'document'}`,
  }[basis];
}

export function buildTimelineInput(values: z.output<typeof contractSchema>, timezone: string): TimelineInput {
  return {
    acceptedOn: values.acceptedOn,
    formOverride: values.formOverride,
    closeDate: getCalendarDate(values.closeDate, timezone),
    closingTime: getClockTime(values.closeDate, timezone),
    periods: values.periods.flatMap(buildPeriodInputs),
  };
}

function buildPeriodInputs({
  deadlineType,
  documentName,
  isIncluded,
  basis,
  dayCount,
}: PeriodValues): TimelinePeriodInput[] {
  if (!isIncluded || dayCount === null) return [];
  const signedDayCount = basis === 'before_closing' ? -dayCount : dayCount;
  return [{ deadlineType, documentName, anchor: BASIS_ANCHORS[basis], dayCount: signedDayCount }];
}
