import type { Showing } from '@/api/generated/api.schemas';
import { DateTile, ListRow, Tag } from '@/components/ui';
import { getCalendarDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { joinFacts } from '@/lib/text';

import { openShowing } from '../navigation';
import { formatTimeRange, getStatusTag } from '../showingText';

export function ShowingRow({ showing, now }: { showing: Showing; now: string }) {
  const hasFee = showing.status === 'completed' && showing.role !== 'invitee';
  return (
    <ListRow
      title={showing.address}
      subtitle={joinFacts(formatTimeRange(showing), hasFee && formatCents(showing.feeCents))}
      leading={<DateTile calendarDate={getCalendarDate(showing.windowStart, showing.timezone)} />}
      trailing={<Tag {...getStatusTag(showing, now)} />}
      onPress={() => openShowing(showing.id)}
    />
  );
}
