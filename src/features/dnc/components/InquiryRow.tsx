import { useCurrentUser } from '@/api/currentUser';
import type { DncInquiry } from '@/api/generated/api.schemas';
import { ListRow, Tag } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { capitalize } from '@/lib/text';

import { getResultDisplay } from '../dncText';

export function InquiryRow({ inquiry, showsMember }: { inquiry: DncInquiry; showsMember?: boolean }) {
  const { timezone } = useCurrentUser().office;
  const { label, tone } = getResultDisplay(inquiry);
  const checkedAt = capitalize(formatInstant(inquiry.createdAt, timezone));
  return (
    <ListRow
      title={formatPhone(inquiry.phoneE164)}
      subtitle={showsMember ? `${inquiry.userName}\n${checkedAt}` : checkedAt}
      trailing={<Tag label={inquiry.isStale ? `${label}, old list` : label} tone={tone} />}
    />
  );
}
