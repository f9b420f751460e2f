import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { EmptyState, ListGroup, PagedList, Screen, Section, StackHeader } from '@/components/ui';
import { SyncFailureBanner } from '@/features/sync';
import { useNow } from '@/lib/useNow';

import { groupAgenda } from '../agendaGroups';
import { AgendaRow } from '../components/AgendaRow';
import { useAgenda } from '../hooks/deadlineQueries';

export function AgendaScreen() {
  const now = useNow();
  const { query, deadlines } = useAgenda();
  return (
    <Screen header={<StackHeader title="Deadlines" subtitle="Across all transactions" />} scrolls={false}>
      <PagedList
        query={query}
        layout="cards"
        items={deadlines && groupAgenda(deadlines, now)}
        renderItem={(group) => (
          <Section title={group.id}>
            <ListGroup>
              {group.deadlines.map((deadline) => (
                <AgendaRow key={deadline.id} deadline={deadline} now={now} />
              ))}
            </ListGroup>
          </Section>
        )}
        header={<SyncFailureBanner />}
        offlineMessage="Changes will sync when you reconnect."
        empty={
          <EmptyState
            icon={CalendarCheck}
            title="No open deadlines"
            message="Deadlines from every transaction appear here, soonest first."
            action={{
              label: 'See transactions',
              variant: 'secondary',
              onPress: () => router.navigate('/transactions'),
            }}
          />
        }
      />
    </Screen>
  );
}
