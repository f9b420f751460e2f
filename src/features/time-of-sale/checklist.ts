import type { ChecklistItem } from '@/api/generated/api.schemas';
import { formatDate } from '@/lib/dates';
import { joinFacts } from '@/lib/text';

import { MILESTONE_LABELS, RESPONSIBLE_PARTY_LABELS } from './labels';

export function describeItem(item: ChecklistItem): string {
  const milestone = MILESTONE_LABELS[item.milestone];
  return joinFacts(
    item.dueOn && item.status === 'open' ? `${milestone}, ${formatDate(item.dueOn)}` : milestone,
    item.responsibleParty && RESPONSIBLE_PARTY_LABELS[item.responsibleParty],
    item.expiresOn && `Valid through ${formatDate(item.expiresOn, 'medium')}`,
    item.documentName,
  );
}
