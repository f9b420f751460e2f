import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';

import { useCurrentUser } from '@/api/currentUser';
import { getErrorMessage } from '@/api/errors';
import type { AccountingConnection } from '@/api/generated/api.schemas';
import { uploadFiles } from '@/api/transfers';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  QueryBoundary,
  Screen,
  Section,
  showFailure,
  showSuccess,
  StackHeader,
  Text,
} from '@/components/ui';
import { pickSpreadsheet } from '@/device/pickSpreadsheet';
import { formatCount, joinFacts } from '@/lib/text';

import { FeedSection } from '../components/FeedSection';
import { SyncReport } from '../components/SyncReport';
import { useAccountingConnectionQuery } from '../hooks/commissionQueries';

export function AccountingScreen() {
  return useCurrentUser().brokerage.features.commissions ? <Accounting /> : <Redirect href="/office" />;
}

function Accounting() {
  const queryClient = useQueryClient();
  const query = useAccountingConnectionQuery();
  const upload = useMutation({
    async mutationFn() {
      const file = await pickSpreadsheet();
      if (!file) return;
      const { syncedRowCount } = await uploadFiles<AccountingConnection>({
        path: '/admin/accounting/imports',
        files: [file],
      });
      if (syncedRowCount > 0) showSuccess(`Synced ${formatCount(syncedRowCount, 'commission')}`);
      else showFailure('None of the rows could be synced.');
      await queryClient.invalidateQueries();
    },
  });

  return (
    <Screen
      header={<StackHeader title="Accounting" />}
      onRefresh={query.refetch}
      offlineMessage="Connecting and uploading need a connection."
      footer={
        <>
          {upload.error && <Banner tone="negative" title={getErrorMessage(upload.error)} />}
          <Button
            icon={Upload}
            label="Upload an export"
            isLoading={upload.isPending}
            onPress={() => upload.mutate()}
          />
        </>
      }
    >
      <QueryBoundary query={query}>
        {(connection) => (
          <>
            <SyncReport connection={connection} />
            {connection.rejectedRowCount > 0 && <RejectedRows connection={connection} />}
            <FeedSection feedUrl={connection.feedUrl} />
            <Section title="Export file">
              <ListGroup>
                <ListRow title="Columns it needs" subtitle="ID, Agent email, Status, Gross, Agent net" />
                <ListRow
                  title="Columns it can have"
                  subtitle="Address, Transaction ID, Expected date, Closed date"
                />
              </ListGroup>
              <Text variant="caption">
                CSV or Excel, in dollars. An upload adds and updates commissions, and never removes one.
              </Text>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function RejectedRows({
  connection: { rejectedRows, rejectedRowCount },
}: {
  connection: AccountingConnection;
}) {
  return (
    <Section title="Skipped rows">
      <ListGroup>
        {rejectedRows.map(({ rowNumber, externalId, reason }) => (
          <ListRow key={rowNumber} title={joinFacts(`Row ${rowNumber}`, externalId)} subtitle={reason} />
        ))}
      </ListGroup>
      {rejectedRowCount > rejectedRows.length && (
        <Text variant="caption">These are the first {rejectedRows.length}.</Text>
      )}
    </Section>
  );
}
