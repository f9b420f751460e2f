import type { ReactNode } from 'react';

import type { ManagedMember } from '@/api/generated/api.schemas';
import { Avatar, ListRow, Tag } from '@/components/ui';
import { getMemberPhotoPath } from '@/lib/memberPhoto';
import { joinFacts } from '@/lib/text';

import { ROLE_LABELS } from '../memberText';

export const STATUS_TAGS: Record<ManagedMember['status'], ReactNode> = {
  active: undefined,
  invited: <Tag label="Invited" tone="pending" />,
  deactivated: <Tag label="Deactivated" />,
};

interface MemberRowProps {
  member: ManagedMember;
  trailing?: ReactNode;
  onPress: () => unknown;
}

export function MemberRow({ member, trailing = STATUS_TAGS[member.status], onPress }: MemberRowProps) {
  return (
    <ListRow
      title={member.name}
      subtitle={joinFacts(ROLE_LABELS[member.role], member.officeName)}
      leading={<Avatar name={member.name} photoPath={getMemberPhotoPath(member)} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
