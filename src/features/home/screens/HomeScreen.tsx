import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';

import { useCurrentUser } from '@/api/currentUser';
import type { Deadline, Home } from '@/api/generated/api.schemas';
import {
  Button,
  DetailSkeleton,
  EmptyState,
  FigureTiles,
  QueryBoundary,
  Row,
  Screen,
  SummaryCard,
} from '@/components/ui';
import { SetupChecklist } from '@/features/admin';
import { InAppReminders, useOpenDeadlines } from '@/features/deadlines';
import { AwaitingOffersSection } from '@/features/offers';
import { OpenShowingsSection } from '@/features/showings';
import { SyncFailureBanner } from '@/features/sync';
import { formatCents } from '@/lib/money';
import { useNow } from '@/lib/useNow';
import { isUnsent } from '@/offline/queuedMutation';
import { useQueueSelector } from '@/offline/useMutationQueue';

import { DeadlinesSection } from '../components/DeadlinesSection';
import { HomeHeader } from '../components/HomeHeader';
import { describeToday } from '../homeText';
import { useHomeQuery } from '../hooks/useHomeQuery';

const NEW_TRANSACTION_ACTION = {
  icon: Plus,
  label: 'New transaction',
  onPress: () => router.push('/transactions/new'),
};

// The two actions stack on a screen too narrow for their labels.
const QUICK_ACTION_STYLE = { flexGrow: 1, flexBasis: 164 };

export function HomeScreen() {
  const now = useNow();
  const query = useHomeQuery();
  const deadlines = useOpenDeadlines(query.data?.deadlines, query.dataUpdatedAt) ?? [];
  const unsentTransactionCount = useQueueSelector(
    (mutations) =>
      mutations.filter(
        (item) => isUnsent(item) && item.recordType === 'transaction' && item.operation === 'create',
      ).length,
  );
  return (
    <Screen
      header={<HomeHeader now={now} />}
      onRefresh={query.refetch}
      offlineMessage="Changes will sync when you reconnect."
    >
      <SyncFailureBanner />
      {query.data?.hasTransactions === false && <SetupChecklist />}
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(home) =>
          home.hasTransactions || unsentTransactionCount > 0 ? (
            <Dashboard
              home={home}
              deadlines={deadlines}
              unsentTransactionCount={unsentTransactionCount}
              now={now}
            />
          ) : (
            <>
              <OpenShowingsSection showings={home.openShowings} now={now} />
              <EmptyState
                icon={House}
                title="No transactions yet — create your first"
                message="Deadlines, contacts and documents for each home stay together, from listing to closing."
                action={NEW_TRANSACTION_ACTION}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

interface DashboardProps {
  home: Home;
  deadlines: Deadline[];
  unsentTransactionCount: number;
  now: string;
}

function Dashboard({ home, deadlines, unsentTransactionCount, now }: DashboardProps) {
  const { features } = useCurrentUser().brokerage;
  const pendingCents = features.commissions ? home.pendingCommissionCents : null;
  const activeCount = home.activeTransactionCount + unsentTransactionCount;
  return (
    <>
      <SummaryCard label="Today" sentence={describeToday(deadlines, home.hasMoreDueDeadlines, now)}>
        <FigureTiles
          figures={[
            pendingCents === null
              ? { value: formatCents(home.underContractCents), label: 'Under contract' }
              : { value: formatCents(pendingCents), label: 'Pending commission' },
            {
              value: String(activeCount),
              label: activeCount === 1 ? 'Active transaction' : 'Active transactions',
            },
          ]}
        />
      </SummaryCard>
      <Row wrap>
        <Row style={QUICK_ACTION_STYLE}>
          <Button fill icon={FilePenLine} label="New offer" onPress={() => router.push('/offer-writer')} />
        </Row>
        <Row style={QUICK_ACTION_STYLE}>
          <Button fill variant="secondary" {...NEW_TRANSACTION_ACTION} />
        </Row>
      </Row>
      <InAppReminders />
      <DeadlinesSection deadlines={deadlines} now={now} />
      <OpenShowingsSection showings={home.openShowings} now={now} />
      <AwaitingOffersSection offers={home.awaitingOffers} now={now} />
    </>
  );
}
