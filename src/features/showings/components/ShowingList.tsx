import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ComponentProps } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { ShowingOverview, ShowingRole } from '@/api/generated/api.schemas';
import { EmptyState, PagedList, PropertyCardsSkeleton, QueryBoundary, Text } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { spacing } from '@/theme';

import { useShowingHistoryQuery, useShowingOverviewQuery } from '../hooks/showingQueries';
import { openRequestForm } from '../navigation';
import { ActiveShowingCard } from './ActiveShowingCard';
import { FeesRow } from './FeesRow';
import { InvitationCard } from './InvitationCard';
import { PauseRow } from './PauseRow';
import { ShowingRow } from './ShowingRow';

const EMPTY_STATES: Record<ShowingRole, ComponentProps<typeof EmptyState>> = {
  invitee: {
    icon: Inbox,
    title: 'No requests right now',
    message: 'When a colleague needs a showing covered, it lands here.',
  },
  requester: {
    icon: KeyRound,
    title: 'Can’t make a showing?',
    message: 'Ask your office, and a colleague meets your client for you.',
    action: { label: 'Ask a colleague', variant: 'secondary', onPress: openRequestForm },
  },
  assignee: {
    icon: CalendarCheck,
    title: 'No showings coming up',
    message: 'Accept a request, and you’ll find the client and access notes here.',
  },
};

/** The member's active showings in `role` as cards, above the earlier ones as rows. */
export function ShowingList({ role }: { role: ShowingRole }) {
  const now = useNow();
  const overviewQuery = useShowingOverviewQuery();
  const historyQuery = useShowingHistoryQuery(role);

  function refetch() {
    void overviewQuery.refetch();
    return historyQuery.refetch();
  }

  return (
    <PagedList
      query={{ ...historyQuery, refetch }}
      items={overviewQuery.data ? historyQuery.data : []}
      renderItem={(showing) => <ShowingRow showing={showing} now={now} />}
      offlineMessage="Requesting and answering need a connection."
      empty={null}
      header={
        <QueryBoundary query={overviewQuery} skeleton={<PropertyCardsSkeleton cardCount={2} />}>
          {(overview) => (
            <>
              <ActiveShowings overview={overview} role={role} now={now} />
              {historyQuery.data?.length ? (
                <Text variant="subheading" role="heading" style={{ marginTop: spacing.sm }}>
                  Earlier
                </Text>
              ) : null}
            </>
          )}
        </QueryBoundary>
      }
    />
  );
}

interface ActiveShowingsProps {
  overview: ShowingOverview;
  role: ShowingRole;
  now: string;
}

function ActiveShowings({ overview, role, now }: ActiveShowingsProps) {
  const isAgent = useCurrentUser().role === 'agent';
  const showings = overview.activeShowings.filter((showing) => showing.role === role);
  return (
    <>
      {showings.length === 0 && <EmptyState {...EMPTY_STATES[role]} />}
      {showings.map((showing, index) =>
        role === 'invitee' ? (
          <InvitationCard key={showing.id} showing={showing} now={now} isHighlighted={index === 0} />
        ) : (
          <ActiveShowingCard key={showing.id} showing={showing} now={now} />
        ),
      )}
      {role === 'invitee' ? isAgent && <PauseRow isPaused={overview.isPaused} /> : <FeesRow />}
    </>
  );
}
