import type { FindingStep, OfferDraft } from '@/api/generated/api.schemas';

export type StepName = FindingStep | 'review';

export const STEP_TITLES: Record<StepName, string> = {
  property: 'Property',
  buyers: 'Buyers',
  price: 'Price',
  earnest: 'Earnest money',
  financing: 'Financing',
  contingencies: 'Contingencies',
  dates: 'Dates',
  documents: 'Documents',
  review: 'Review',
};

/** Property comes before these, and only when the MLS did not fill it in. */
export const NUMBERED_STEPS: StepName[] = [
  'buyers',
  'price',
  'earnest',
  'financing',
  'contingencies',
  'dates',
  'documents',
];

const STEP_ORDER: StepName[] = ['property', ...NUMBERED_STEPS, 'review'];

export function getAdjacentStep(stepName: StepName, offset: 1 | -1): StepName | undefined {
  return STEP_ORDER[STEP_ORDER.indexOf(stepName) + offset];
}

/** A new offer starts at the beginning. A reopened one starts where something is still missing. */
export function getInitialStep(draft: OfferDraft, isNew: boolean): StepName {
  if (isNew) return draft.listing ? 'buyers' : 'property';
  const hasError = (stepName: StepName) =>
    draft.findings.some(({ step, severity }) => step === stepName && severity === 'error');
  return STEP_ORDER.find(hasError) ?? 'review';
}
