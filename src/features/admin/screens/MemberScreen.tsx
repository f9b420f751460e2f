import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Linking } from 'react-native';

import { useCurrentUser } from '@/api/currentUser';
import { resendInvitation } from '@/api/generated/api';
import type { ManagedMember } from '@/api/generated/api.schemas';
import {
  Avatar,
  Banner,
  Column,
  DetailSkeleton,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  showError,
  showSuccess,
  StackHeader,
  Text,
  ValueRow,
} from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { getMemberPhotoPath } from '@/lib/memberPhoto';
import { formatPhone } from '@/lib/phone';
import { capitalize, joinFacts } from '@/lib/text';

import { MemberAccessSection } from '../components/MemberAccessSection';
import { STATUS_TAGS } from '../components/MemberRow';
import { MemberSheet } from '../components/MemberSheet';
import { useMemberQuery, useRefetchAll } from '../hooks/adminQueries';
import { MEMBER_ERROR_MESSAGES, ROLE_LABELS } from '../memberText';

export function MemberScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const user = useCurrentUser();
  const query = useMemberQuery(memberId);
  const [isEditing, setIsEditing] = useState(false);
  const isAdmin = user.role === 'admin';

  return (
    <Screen
      onRefresh={useRefetchAll()}
      offlineMessage="Changing a member needs a connection."
      header={
        <StackHeader
          title="Member"
          action={
            isAdmin &&
            query.data && <IconButton icon={Pencil} label="Edit member" onPress={() => setIsEditing(true)} />
          }
        />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(member) => (
          <>
            <Column gap="xs" align="center">
              <Avatar name={member.name} photoPath={getMemberPhotoPath(member)} size={80} />
              <Text variant="heading" align="center">
                {member.name}
              </Text>
              <Text variant="caption" align="center" selectable>
                {member.email}
              </Text>
              {STATUS_TAGS[member.status]}
            </Column>
            {member.status === 'invited' && <InvitationBanner memberId={member.id} />}
            <MemberFacts member={member} timezone={user.office.timezone} />
            {isAdmin && member.id !== user.id && <MemberAccessSection member={member} />}
            {isEditing && <MemberSheet member={member} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function InvitationBanner({ memberId }: { memberId: string }) {
  const resend = useMutation({
    mutationFn: () => resendInvitation(memberId),
    onSuccess: () => showSuccess('Invitation sent again'),
    onError: (error) => showError(error, MEMBER_ERROR_MESSAGES),
  });
  return (
    <Banner
      icon={Mail}
      title="Hasn’t signed in yet"
      action={{ label: 'Invite again', isLoading: resend.isPending, onPress: () => resend.mutate() }}
    />
  );
}

function MemberFacts({ member, timezone }: { member: ManagedMember; timezone: string }) {
  const { emergencyContact } = member;
  return (
    <ListGroup>
      <ValueRow label="Role" value={ROLE_LABELS[member.role]} />
      <ValueRow label="Office" value={member.officeName} />
      {member.phone && <ValueRow label="Phone" value={formatPhone(member.phone)} />}
      {member.licenseNumber && <ValueRow label="License" value={member.licenseNumber} />}
      {member.lastSignedInAt && (
        <ValueRow label="Signed in" value={capitalize(formatInstant(member.lastSignedInAt, timezone))} />
      )}
      {emergencyContact && (
        <ListRow
          title="Call emergency contact"
          subtitle={joinFacts(emergencyContact.name, formatPhone(emergencyContact.phone))}
          leading={<IconTile icon={HeartPulse} />}
          onPress={() => Linking.openURL(`tel:${emergencyContact.phone}`)}
        />
      )}
    </ListGroup>
  );
}
