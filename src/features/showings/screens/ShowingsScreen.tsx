import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { ShowingRole } from '@/api/generated/api.schemas';
import { Button, Screen, TabHeader, TabStrip } from '@/components/ui';

import { ShowingList } from '../components/ShowingList';
import { useShowingOverviewQuery } from '../hooks/showingQueries';
import { openRequestForm } from '../navigation';

const TABS: { value: ShowingRole; label: string }[] = [
  { value: 'invitee', label: 'Inbox' },
  { value: 'requester', label: 'My requests' },
  { value: 'assignee', label: 'Accepted' },
];

export function ShowingsScreen() {
  // Only agents are invited.
  const isAgent = useCurrentUser().role === 'agent';
  const [role, setRole] = useState<ShowingRole>(isAgent ? 'invitee' : 'requester');
  const activeShowings = useShowingOverviewQuery().data?.activeShowings ?? [];
  const invitationCount = activeShowings.filter((showing) => showing.role === 'invitee').length;
  const tabs = TABS.map((tab) =>
    tab.value === 'invitee' && invitationCount > 0
      ? { ...tab, label: `${tab.label} ${invitationCount}` }
      : tab,
  );
  return (
    <Screen
      scrolls={false}
      header={
        <>
          <TabHeader
            title="Showings"
            actions={<Button compact label="Request help" onPress={openRequestForm} />}
          />
          <TabStrip tabs={tabs} value={role} onChange={setRole} />
        </>
      }
    >
      <ShowingList key={role} role={role} />
    </Screen>
  );
}
