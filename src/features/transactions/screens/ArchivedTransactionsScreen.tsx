import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import { listArchivedTransactions, restoreTransaction } from '@/api/generated/api';
import type { TransactionOverview } from '@/api/generated/api.schemas';
import { transactionKeys } from '@/api/transactionKeys';
import { usePagedQuery } from '@/api/usePagedQuery';
import {
  Button,
  Card,
  EmptyState,
  NoResults,
  PagedList,
  PropertyCardsSkeleton,
  Row,
  Screen,
  SearchInput,
  showError,
  StackHeader,
  Text,
} from '@/components/ui';
import { useSaveChange } from '@/components/useSaveChange';
import { formatDate, getCalendarDate } from '@/lib/dates';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { spacing } from '@/theme';

import { TransactionProperty } from '../components/TransactionProperty';

export function ArchivedTransactionsScreen() {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    [...transactionKeys.all, 'archived', search],
    (cursor) => listArchivedTransactions({ search, cursor }),
    { meta: { persist: false } },
  );
  return (
    <Screen
      scrolls={false}
      header={
        <>
          <StackHeader title="Archived transactions" />
          <SearchInput label="Search by address or client" value={searchText} onChange={setSearchText} />
        </>
      }
    >
      <PagedList
        layout="cards"
        query={query}
        items={query.data}
        renderItem={(transaction) => <ArchivedCard key={transaction.id} transaction={transaction} />}
        skeleton={<PropertyCardsSkeleton />}
        offlineMessage="Restoring needs a connection."
        empty={
          search ? (
            <NoResults message="Check the spelling." />
          ) : (
            <EmptyState
              icon={Archive}
              title="Nothing archived"
              message="When an agent deletes a transaction with sent or signed records, it’s kept here."
            />
          )
        }
      />
    </Screen>
  );
}

function ArchivedCard({ transaction }: { transaction: TransactionOverview }) {
  const { id, address, ownerName, archivedAt } = transaction;
  const { office } = useCurrentUser();
  const saveChange = useSaveChange();
  const restoration = useMutation({
    mutationFn: () => saveChange(restoreTransaction(id), `Restored to ${ownerName}`),
    onError: (error) => showError(error),
  });
  return (
    <Card style={{ padding: spacing.md }}>
      <TransactionProperty transaction={transaction} />
      <Row justify="space-between">
        <Text variant="caption">
          {archivedAt && `Archived ${formatDate(getCalendarDate(archivedAt, office.timezone), 'medium')}`}
        </Text>
        <Button
          compact
          variant="secondary"
          label="Restore"
          accessibilityLabel={`Restore ${address}`}
          isLoading={restoration.isPending}
          onPress={restoration.mutate}
        />
      </Row>
    </Card>
  );
}
