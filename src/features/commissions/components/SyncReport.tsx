import { useCurrentUser } from '@/api/currentUser';
import type { AccountingConnection } from '@/api/generated/api.schemas';
import { Banner, FigureTiles, SummaryCard } from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useNow } from '@/lib/useNow';

import { describeSync } from '../descriptions';

function describeResult({
  syncedRowCount,
  rejectedRowCount,
  feedUrl,
  failedAt,
}: AccountingConnection): string {
  if (failedAt) return 'The feed isn’t syncing. Any figures that agents already have stay as they are.';
  if (rejectedRowCount > 0)
    return `${formatCount(rejectedRowCount, 'row needs', 'rows need')} a fix in accounting.`;
  if (syncedRowCount > 0) return 'Every row came through.';
  return feedUrl
    ? 'No commissions have arrived yet.'
    : 'Connect a feed or upload an export, and each agent sees their own commissions.';
}

export function SyncReport({ connection }: { connection: AccountingConnection }) {
  const { timezone } = useCurrentUser().office;
  const now = useNow();
  const { syncedRowCount, rejectedRowCount, failedAt, failureExplanation } = connection;
  return (
    <>
      <SummaryCard label={describeSync(connection, now)} sentence={describeResult(connection)}>
        {syncedRowCount + rejectedRowCount > 0 && (
          <FigureTiles
            figures={[
              { value: syncedRowCount.toLocaleString('en-US'), label: 'Synced' },
              {
                value: rejectedRowCount.toLocaleString('en-US'),
                label: 'Skipped',
                color: rejectedRowCount > 0 ? 'warning' : undefined,
              },
            ]}
          />
        )}
      </SummaryCard>
      {failedAt && failureExplanation && (
        <Banner
          tone="negative"
          title={failureExplanation}
          message={`Last tried ${formatInstant(failedAt, timezone)}`}
        />
      )}
    </>
  );
}
