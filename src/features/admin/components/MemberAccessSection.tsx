import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

import { deactivateMember, reactivateMember, resetMemberSignIn } from '@/api/generated/api';
import type { ManagedMember } from '@/api/generated/api.schemas';
import {
  confirmAction,
  IconTile,
  ListGroup,
  ListRow,
  QueryBoundary,
  RowsSkeleton,
  Section,
  showError,
  showSuccess,
} from '@/components/ui';
import { useFreshSignIn } from '@/features/auth';

import { useMemberAccountQuery, useRefetchAll } from '../hooks/adminQueries';
import { describeOpenWork, MEMBER_ERROR_MESSAGES } from '../memberText';

/** What an admin can do to another member's access. */
export function MemberAccessSection({ member }: { member: ManagedMember }) {
  const accountQuery = useMemberAccountQuery(member.id);
  const freshSignIn = useFreshSignIn();
  const refetchAll = useRefetchAll();
  const change = useMutation({
    mutationFn: ({ send }: { send: () => Promise<unknown>; successMessage: string }) =>
      freshSignIn.run(send).then(refetchAll),
    onSuccess: (_, { successMessage }) => showSuccess(successMessage),
    onError: (error) => showError(error, MEMBER_ERROR_MESSAGES),
  });
  const openHandover = () => router.push(`/admin/members/${member.id}/handover`);

  async function confirmReset() {
    const isConfirmed = await confirmAction({
      title: `Reset the sign-in of ${member.name}?`,
      message:
        'This removes their password, passkeys and authenticator, signs them out, and emails a new invitation. Make sure it’s really them asking.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed)
      change.mutate({ send: () => resetMemberSignIn(member.id), successMessage: 'New invitation sent' });
  }

  async function confirmDeactivation() {
    const isConfirmed = await confirmAction({
      title: `Deactivate ${member.name}?`,
      message: 'They’re signed out everywhere right away. Their records are kept.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed)
      change.mutate({ send: () => deactivateMember(member.id, {}), successMessage: 'Member deactivated' });
  }

  return (
    <Section title="Access">
      <QueryBoundary query={accountQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ openWork }) => {
          const openWorkText = describeOpenWork(openWork);
          return member.status === 'deactivated' ? (
            <ListGroup>
              {openWorkText !== '' && (
                <ListRow
                  title="Reassign their work"
                  subtitle={`Nobody has their ${openWorkText}`}
                  subtitleColor="warning"
                  leading={<IconTile icon={ArrowRightLeft} />}
                  onPress={openHandover}
                />
              )}
              <ListRow
                title="Reactivate"
                subtitle="They can sign in again"
                leading={<IconTile icon={UserCheck} />}
                onPress={() =>
                  change.mutate({
                    send: () => reactivateMember(member.id),
                    successMessage: 'Member reactivated',
                  })
                }
              />
            </ListGroup>
          ) : (
            <ListGroup>
              {member.status === 'active' && (
                <ListRow
                  title="Reset sign-in"
                  subtitle="For a lost phone or a forgotten password"
                  leading={<IconTile icon={RotateCcw} />}
                  onPress={confirmReset}
                />
              )}
              <ListRow
                title="Deactivate"
                titleColor="negative"
                subtitle={
                  openWorkText ? `You choose who gets their ${openWorkText}` : 'Ends their access right away'
                }
                leading={<IconTile icon={UserX} color="negative" />}
                onPress={openWorkText ? openHandover : confirmDeactivation}
              />
            </ListGroup>
          );
        }}
      </QueryBoundary>
      {freshSignIn.sheet}
    </Section>
  );
}
