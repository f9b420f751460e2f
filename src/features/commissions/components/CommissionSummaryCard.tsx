import type { CommissionEntryStatus, CommissionMonth, CommissionSummary } from '@/api/generated/api.schemas';
import { Column, FigureTiles, SummaryCard, Text } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { capitalize, formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { MonthlyChart } from './MonthlyChart';

interface CommissionSummaryCardProps {
  summary: CommissionSummary;
  status: CommissionEntryStatus;
  selectedMonth: CommissionMonth | undefined;
  onSelectMonth: (month: CommissionMonth | undefined) => void;
}

/** Its large figure is the total of the list below it. */
export function CommissionSummaryCard({
  summary,
  status,
  selectedMonth,
  onSelectMonth,
}: CommissionSummaryCardProps) {
  const totals = (selectedMonth ?? summary).totals;
  const period = selectedMonth ? ` in ${formatDate(selectedMonth.startsOn, 'monthYear')}` : '';
  return (
    <SummaryCard label={capitalize(status) + period}>
      <Column gap="none" aria-live="polite" style={{ marginTop: -spacing.md }}>
        <Text variant="figureLarge" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(status === 'pending' ? totals.pendingCents : totals.closedCents)}
        </Text>
        <Text variant="caption">
          {status === 'pending'
            ? `Net to come from ${formatCount(totals.pendingCount, 'commission')}`
            : `Net earned from ${formatCount(totals.closedCount, 'commission')}`}
        </Text>
      </Column>
      <MonthlyChart months={summary.months} selectedMonth={selectedMonth} onSelect={onSelectMonth} />
      <FigureTiles
        figures={[
          { value: formatCents(summary.yearToDateCents), label: 'Year to date' },
          { value: formatCents(summary.totals.closedCents), label: 'Closed in all' },
        ]}
      />
    </SummaryCard>
  );
}
