import type { AmendmentDetail } from '@/api/generated/api.schemas';
import type { TagProps } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { joinFacts } from '@/lib/text';

export function getAmendmentTag({ status, isContractEnded }: AmendmentDetail): TagProps {
  if (status === 'withdrawn') return { label: 'Withdrawn' };
  if (isContractEnded) return { label: 'Ended' };
  return status === 'signed'
    ? { label: 'In force', tone: 'positive' }
    : { label: 'Not signed', tone: 'warning' };
}

export function listChangedTerms({ terms }: AmendmentDetail): string {
  return joinFacts(...terms.changes.map((change) => change.label));
}

export function describeAmendmentState({ status, signedOn, isContractEnded }: AmendmentDetail): string {
  if (status === 'withdrawn') return 'This was withdrawn, so it changed nothing.';
  if (signedOn === null) return 'The terms and deadlines stay as they are until everyone has signed.';
  const signing = `Everyone signed on ${formatDate(signedOn, 'long')}.`;
  return `${signing} ${isContractEnded ? 'The contract has since ended.' : 'The terms and deadlines are updated.'}`;
}
