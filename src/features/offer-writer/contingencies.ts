import type { ApplicableContingency, Contingencies, Contingency } from '@/api/generated/api.schemas';
import { formatCount } from '@/lib/text';

export const CONTINGENCY_KEYS: Record<ApplicableContingency['kind'], keyof Contingencies> = {
  inspection: 'inspection',
  lead_paint: 'leadPaint',
  appraisal: 'appraisal',
  financing: 'financing',
  title: 'title',
  hoa_review: 'hoaReview',
  insurance: 'insurance',
  sale_of_home: 'saleOfHome',
};

export function describeContingency(
  { choice, dayCount }: Contingency,
  fixedPeriodText: string | null,
): string {
  if (choice === null) return 'Not decided';
  if (choice === 'waived') return 'Waived';
  return fixedPeriodText ?? formatCount(dayCount ?? 0, 'day');
}
