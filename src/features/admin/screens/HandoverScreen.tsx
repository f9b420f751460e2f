import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { deactivateMember, reassignMemberWork } from '@/api/generated/api';
import type { ManagedMember } from '@/api/generated/api.schemas';
import {
  Button,
  confirmAction,
  navigateBack,
  NoResults,
  PagedList,
  Screen,
  SearchInput,
  showError,
  showSuccess,
  StackHeader,
  SummaryCard,
} from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { CheckMark } from '../components/CheckMark';
import { MemberRow } from '../components/MemberRow';
import { useMemberAccountQuery, useMemberQuery, useMembersQuery, useRefetchAll } from '../hooks/adminQueries';
import { describeOpenWork, MEMBER_ERROR_MESSAGES } from '../memberText';

/** Chooses who takes over a member's open work, and deactivates the member if that is still to do. */
export function HandoverScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const member = useMemberQuery(memberId).data;
  const openWork = useMemberAccountQuery(memberId).data?.openWork;
  const [search, setSearch] = useState('');
  const [successor, setSuccessor] = useState<ManagedMember | null>(null);
  const colleaguesQuery = useMembersQuery({ search: useDebouncedValue(search.trim()), status: 'active' });
  const refetchAll = useRefetchAll();
  const isDeactivated = member?.status === 'deactivated';
  const handover = useMutation({
    mutationFn: () =>
      isDeactivated && successor
        ? reassignMemberWork(memberId, { successorId: successor.id })
        : deactivateMember(memberId, { successorId: successor?.id }),
    onSuccess() {
      showSuccess(successor ? `Reassigned to ${successor.name}` : 'Member deactivated');
      navigateBack();
      void refetchAll();
    },
    onError: (error) => showError(error, MEMBER_ERROR_MESSAGES),
  });

  async function confirmHandover({ name }: ManagedMember) {
    const isConfirmed = await confirmAction({
      title: isDeactivated ? `Reassign the work of ${name}?` : `Deactivate ${name}?`,
      message: successor
        ? `${successor.name} gets their open work. Closed transactions stay under their name.`
        : 'They’re signed out right away. Nobody is reminded of their deadlines until you reassign the work.',
      confirmLabel: isDeactivated ? 'Reassign' : 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) handover.mutate();
  }

  function renderColleague(colleague: ManagedMember) {
    const isSelected = colleague.id === successor?.id;
    return (
      <MemberRow
        member={colleague}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={() => setSuccessor(isSelected ? null : colleague)}
      />
    );
  }

  const deactivationLabel = successor ? 'Deactivate and reassign' : 'Deactivate, reassign later';
  return (
    <Screen
      scrolls={false}
      header={<StackHeader title={isDeactivated ? 'Reassign work' : 'Deactivate'} subtitle={member?.name} />}
      footer={
        member && (
          <Button
            variant={successor || isDeactivated ? 'primary' : 'destructive'}
            label={isDeactivated ? 'Reassign' : deactivationLabel}
            disabled={isDeactivated && !successor}
            isLoading={handover.isPending}
            onPress={() => confirmHandover(member)}
          />
        )
      }
    >
      <PagedList
        query={colleaguesQuery}
        items={colleaguesQuery.data?.filter((colleague) => colleague.id !== memberId)}
        renderItem={renderColleague}
        offlineMessage="This needs a connection."
        header={
          <>
            {openWork && (
              <SummaryCard
                label="Open work"
                sentence={
                  successor
                    ? `${successor.name} takes over ${describeOpenWork(openWork)}.`
                    : `Who takes over ${describeOpenWork(openWork)}?`
                }
              />
            )}
            <SearchInput label="Search members" value={search} onChange={setSearch} />
          </>
        }
        empty={<NoResults message="No other active member has that name." />}
      />
    </Screen>
  );
}
