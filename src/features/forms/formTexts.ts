import type { ErrorMessages } from '@/api/errors';
import type {
  FormApplicabilityFinancingTypesItem,
  FormApplicabilityPropertyTypesItem,
  FormDetail,
  LibraryForm,
  LibraryFormPurpose,
} from '@/api/generated/api.schemas';
import { joinFacts } from '@/lib/text';

export const FORM_ERROR_MESSAGES = {
  form_not_fillable: 'That file has no blanks to fill. Download the fillable PDF from its publisher.',
  form_enabled: 'Turn this form off before you change how it’s filled.',
  form_map_read_only: 'Dormer keeps this form’s blanks up to date, so they can’t be changed.',
} satisfies ErrorMessages;

export const PURPOSE_LABELS: Record<LibraryFormPurpose, string> = {
  purchase_contract: 'Purchase contract',
  addendum: 'Addendum',
  buyer_agreement: 'Buyer agreement',
};

export const PROPERTY_TYPE_LABELS: Record<FormApplicabilityPropertyTypesItem, string> = {
  single_family: 'Single-family',
  townhouse: 'Townhouse',
  condominium: 'Condominium',
  multi_family: 'Multi-family',
  land: 'Land',
  other: 'Other',
};

export const FINANCING_TYPE_LABELS: Record<FormApplicabilityFinancingTypesItem, string> = {
  cash: 'Cash',
  conventional: 'Conventional',
  fha: 'FHA',
  va: 'VA',
  usda: 'USDA',
  seller_financing: 'Seller financing',
  assumption: 'Assumption',
};

export function listOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function describeStates({ applicability }: LibraryForm): string {
  return applicability.stateCodes.join(', ') || 'Every state';
}

export function describeApplicability(form: LibraryForm): string {
  const { propertyTypes, financingTypes, hasHoa, builtBeforeYear } = form.applicability;
  return joinFacts(
    describeStates(form),
    propertyTypes.map((type) => PROPERTY_TYPE_LABELS[type]).join(', '),
    financingTypes.map((type) => FINANCING_TYPE_LABELS[type]).join(', '),
    hasHoa !== null && (hasHoa ? 'With an HOA' : 'Without an HOA'),
    builtBeforeYear !== null && `Built before ${builtBeforeYear}`,
  );
}

const ENABLED_SENTENCES: Record<LibraryFormPurpose, string> = {
  purchase_contract: 'Matching offers are written on this form, in place of the built-in agreement.',
  addendum: 'This addendum is filled in and added to every matching offer.',
  buyer_agreement: 'Matching buyer agreements are written on this form.',
};

export function describeStatus({ form, enablingObstacles }: FormDetail): string {
  if (form.isEnabled) return ENABLED_SENTENCES[form.purpose];
  if (form.hasReadyMap)
    return 'Dormer knows this edition. Read the preview and the default answers, then turn it on.';
  return enablingObstacles.length > 0
    ? 'Say when this form applies and what goes in its blanks, then check the preview.'
    : 'This form is ready to turn on.';
}
