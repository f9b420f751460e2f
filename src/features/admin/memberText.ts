import type { ErrorMessages } from '@/api/errors';
import type { ManagedMemberRole, OpenWorkCounts } from '@/api/generated/api.schemas';
import type { Option } from '@/components/ui';
import { formatCount, joinWithAnd } from '@/lib/text';

export const ROLE_LABELS: Record<ManagedMemberRole, string> = {
  agent: 'Agent',
  staff: 'Staff',
  admin: 'Admin',
};

export const ROLE_OPTIONS: Option<ManagedMemberRole>[] = [
  { value: 'agent', label: ROLE_LABELS.agent, description: 'Sees only their own transactions and offers.' },
  {
    value: 'staff',
    label: ROLE_LABELS.staff,
    description: 'Also manages offices and features, and invites agents.',
  },
  {
    value: 'admin',
    label: ROLE_LABELS.admin,
    description: 'Sees everyone’s work and controls who has access.',
  },
];

export const MEMBER_ERROR_MESSAGES: ErrorMessages = {
  last_admin: 'This is your only active admin. Make someone else an admin first.',
  member_not_invited: 'They’ve already joined.',
  member_deactivated: 'Reactivate them first.',
};

/** Returns `4 open transactions and 1 offer`, or an empty string when there is no work. */
export function describeOpenWork({
  transactionCount,
  offerCount,
  buyerAgreementCount,
}: OpenWorkCounts): string {
  const counts: [number, string][] = [
    [transactionCount, 'open transaction'],
    [offerCount, 'offer'],
    [buyerAgreementCount, 'buyer agreement'],
  ];
  return joinWithAnd(counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun)));
}
