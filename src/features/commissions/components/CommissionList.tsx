import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';

import type {
  CommissionEntry,
  CommissionEntryStatus,
  CommissionMonth,
  CommissionSummary,
} from '@/api/generated/api.schemas';
import { Button, EmptyState, PagedList, TabStrip } from '@/components/ui';
import { formatDate } from '@/lib/dates';

import { CommissionRow } from './CommissionRow';
import { CommissionSheet } from './CommissionSheet';
import { CommissionSummaryCard } from './CommissionSummaryCard';
import { useCommissionsQuery, useSyncRequest } from '../hooks/commissionQueries';

const EMPTY_MESSAGES: Record<CommissionEntryStatus, string> = {
  pending: 'A sale appears here once accounting has it. Pull down to check.',
  closed: 'A commission moves here when its sale closes.',
};

interface CommissionListProps {
  summary: CommissionSummary;
  onlyOwn: boolean;
  header: ReactNode;
}

export function CommissionList({ summary, onlyOwn, header }: CommissionListProps) {
  const [status, setStatus] = useState<CommissionEntryStatus>('pending');
  const [monthStart, setMonthStart] = useState<string>();
  const [openCommission, setOpenCommission] = useState<CommissionEntry | null>(null);
  const selectedMonth = summary.months.find((month) => month.startsOn === monthStart);
  const { pendingCount, closedCount } = (selectedMonth ?? summary).totals;
  const query = useCommissionsQuery({ status, onlyOwn, month: selectedMonth?.startsOn });
  const requestSync = useSyncRequest();

  function selectMonth(month: CommissionMonth | undefined) {
    setMonthStart(month?.startsOn);
    if (month?.totals.pendingCount === 0) setStatus('closed');
    else if (month?.totals.closedCount === 0) setStatus('pending');
  }

  return (
    <>
      <PagedList
        query={query}
        items={query.data}
        onRefresh={requestSync}
        header={
          <>
            {header}
            <CommissionSummaryCard
              summary={summary}
              status={status}
              selectedMonth={selectedMonth}
              onSelectMonth={selectMonth}
            />
            <TabStrip
              tabs={[
                { value: 'pending', label: `Pending ${pendingCount}` },
                { value: 'closed', label: `Closed ${closedCount}` },
              ]}
              value={status}
              onChange={setStatus}
            />
            {selectedMonth && (
              <Button variant="link" label="Show all months" onPress={() => selectMonth(undefined)} />
            )}
          </>
        }
        renderItem={(commission) => (
          <CommissionRow commission={commission} onShowDetails={() => setOpenCommission(commission)} />
        )}
        empty={
          <EmptyState
            icon={Wallet}
            title={
              selectedMonth
                ? `Nothing ${status} in ${formatDate(selectedMonth.startsOn, 'monthYear')}`
                : `Nothing ${status}`
            }
            message={EMPTY_MESSAGES[status]}
          />
        }
      />
      {openCommission && (
        <CommissionSheet commission={openCommission} onClose={() => setOpenCommission(null)} />
      )}
    </>
  );
}
