import type { Showing } from '@/api/generated/api.schemas';
import { Text } from '@/components/ui';
import { formatCents } from '@/lib/money';

/** Green for a fee that the member can earn. */
export function ShowingFeeText({ showing }: { showing: Showing }) {
  const isEarnable = showing.role !== 'requester';
  return (
    <Text variant="figure" color={isEarnable ? 'positive' : 'foregroundStrong'}>
      {formatCents(showing.feeCents)}
    </Text>
  );
}
