import type { OfferDefaults } from '@/api/generated/api.schemas';
import { formatCents } from '@/lib/money';
import { formatBasisPoints } from '@/lib/percent';
import { formatCount } from '@/lib/text';

type NumericName = Exclude<keyof OfferDefaults, 'earnestHolder'>;

export type DefaultSetting = { label: string; hint?: string } & (
  | { unit: 'text'; name: 'earnestHolder' }
  | { unit: 'hour'; name: 'expiryHour' }
  | { unit: 'days' | 'percent' | 'money'; name: NumericName }
);

export interface DefaultGroup {
  title: string;
  description?: string;
  settings: DefaultSetting[];
}

export const DEFAULT_GROUPS: DefaultGroup[] = [
  {
    title: 'Money',
    settings: [
      {
        name: 'earnestBasisPoints',
        unit: 'percent',
        label: 'Earnest money',
        hint: 'Of the price, rounded to the nearest $500.',
      },
      { name: 'earnestDayCount', unit: 'days', label: 'Earnest money due', hint: 'After acceptance.' },
      { name: 'earnestHolder', unit: 'text', label: 'Held by' },
      {
        name: 'downPaymentBasisPoints',
        unit: 'percent',
        label: 'Down payment',
        hint: 'For a conventional loan.',
      },
      {
        name: 'compensationBasisPoints',
        unit: 'percent',
        label: 'Buyer’s broker',
        hint: 'Optional. A buyer agreement’s own figure comes first.',
      },
    ],
  },
  {
    title: 'Contingencies',
    description: 'Each one counts from acceptance.',
    settings: [
      { name: 'inspectionDayCount', unit: 'days', label: 'Inspection' },
      {
        name: 'leadPaintDayCount',
        unit: 'days',
        label: 'Lead paint',
        hint: 'Federal law gives 10 days, unless the buyer agrees otherwise.',
      },
      { name: 'appraisalDayCount', unit: 'days', label: 'Appraisal' },
      { name: 'financingDayCount', unit: 'days', label: 'Financing' },
      { name: 'titleDayCount', unit: 'days', label: 'Title' },
      { name: 'hoaReviewDayCount', unit: 'days', label: 'HOA review' },
      { name: 'insuranceDayCount', unit: 'days', label: 'Insurance' },
      { name: 'saleOfHomeDayCount', unit: 'days', label: 'Sale of buyer’s home' },
    ],
  },
  {
    title: 'Dates',
    description: 'These count from the day that the offer is written.',
    settings: [
      {
        name: 'closingDayCount',
        unit: 'days',
        label: 'Closing in',
        hint: 'A weekend or holiday moves to the next business day.',
      },
      { name: 'expiryDayCount', unit: 'days', label: 'Offer expires in' },
      { name: 'expiryHour', unit: 'hour', label: 'Offer expires at', hint: 'In the property’s time zone.' },
    ],
  },
  {
    title: 'Texas option',
    description: 'Only for a property in Texas.',
    settings: [
      { name: 'optionFeeCents', unit: 'money', label: 'Option fee' },
      { name: 'optionDayCount', unit: 'days', label: 'Option period' },
    ],
  },
];

export function formatHour(hour: number): string {
  return `${hour % 12 || 12}:00 ${hour < 12 ? 'AM' : 'PM'}`;
}

const NUMBER_FORMATTERS = {
  days: (dayCount: number) => formatCount(dayCount, 'day'),
  percent: formatBasisPoints,
  money: formatCents,
  hour: formatHour,
};

export function formatSetting(setting: DefaultSetting, defaults: OfferDefaults): string {
  if (setting.unit === 'text') return defaults[setting.name];
  const value = defaults[setting.name];
  return value === null ? 'Not set' : NUMBER_FORMATTERS[setting.unit](value);
}
