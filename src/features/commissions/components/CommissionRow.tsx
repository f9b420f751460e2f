import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useWindowDimensions, View } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import type { CommissionEntry } from '@/api/generated/api.schemas';
import { DateTile, IconButton, IconTile, ListRow, Text } from '@/components/ui';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';
import { sizes, spacing } from '@/theme';

import { getCommissionTitle } from '../descriptions';

// In points at the default text size. Below it, the amount leaves the address too little room.
const MIN_INLINE_WIDTH = 350;

export function CommissionRow({
  commission,
  onShowDetails,
}: {
  commission: CommissionEntry;
  onShowDetails: () => void;
}) {
  const user = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const { transactionId, effectiveOn, agentNetCents } = commission;
  const title = getCommissionTitle(commission);
  const netAmount = formatCents(agentNetCents);
  return (
    <ListRow
      title={title}
      subtitle={joinFacts(
        isStacked && `Net ${netAmount}`,
        commission.agentId === user.id ? `Gross ${formatCents(commission.grossCents)}` : commission.agentName,
        transactionId === null && 'Not linked',
      )}
      leading={
        effectiveOn ? (
          <DateTile calendarDate={effectiveOn} />
        ) : (
          <IconTile icon={CalendarOff} size={sizes.touchTarget} color="foregroundMuted" />
        )
      }
      trailing={
        isStacked ? null : (
          <Text variant="bodyStrong" color={agentNetCents < 0 ? 'negative' : undefined}>
            {netAmount}
          </Text>
        )
      }
      action={
        <View style={{ marginLeft: -spacing.sm, marginRight: -spacing.lg }}>
          <IconButton
            icon={Ellipsis}
            variant="plain"
            color="foregroundMuted"
            label={`Details of ${title}`}
            onPress={onShowDetails}
          />
        </View>
      }
      onPress={transactionId ? () => router.push(`/transactions/${transactionId}`) : onShowDetails}
    />
  );
}
