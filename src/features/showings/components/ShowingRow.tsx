import { useWindowDimensions } from 'react-native';

import type { Showing } from '@/api/generated/api.schemas';
import { DateTile, ListRow, Tag } from '@/components/ui';
import { getCalendarDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { openShowing } from '../navigation';
import { formatTimeRange, getStatusTag } from '../showingText';

// In points at the default text size. Below it, a tag leaves the address too little room.
const MIN_TAG_WINDOW_WIDTH = 360;

export function ShowingRow({ showing, now }: { showing: Showing; now: string }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_TAG_WINDOW_WIDTH;
  const tag = getStatusTag(showing, now);
  const hasFee = showing.status === 'completed' && showing.role !== 'invitee';
  return (
    <ListRow
      title={showing.address}
      subtitle={joinFacts(
        formatTimeRange(showing),
        hasFee && formatCents(showing.feeCents),
        isNarrow && tag.label,
      )}
      leading={<DateTile calendarDate={getCalendarDate(showing.windowStart, showing.timezone)} />}
      trailing={isNarrow ? null : <Tag {...tag} />}
      onPress={() => openShowing(showing.id)}
    />
  );
}
