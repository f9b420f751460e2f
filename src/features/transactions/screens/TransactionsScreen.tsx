import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { TransactionCounts, TransactionOverviewStatus } from '@/api/generated/api.schemas';
import {
  EmptyState,
  FilterChips,
  IconButton,
  NoResults,
  type Option,
  PagedList,
  PropertyCardsSkeleton,
  Screen,
  SearchInput,
  TabHeader,
} from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { type OwnerFilter, OwnerFilterButton } from '../components/OwnerFilterButton';
import { TransactionCard } from '../components/TransactionCard';
import { useTransactionCounts, useTransactionList } from '../hooks/useTransactionList';
import { STATUS_TAGS } from '../labels';

type StatusFilter = TransactionOverviewStatus | undefined;

const openNewTransaction = () => router.push('/transactions/new');

function buildStatusOptions(counts: TransactionCounts | undefined): Option<StatusFilter>[] {
  const buildOption = (value: StatusFilter, count: number | undefined) => {
    const label = value ? STATUS_TAGS[value].label : 'All';
    return { value, label: count ? `${label} ${count.toLocaleString('en-US')}` : label };
  };
  return [
    buildOption(
      undefined,
      counts && counts.listing + counts.underContract + counts.closed + counts.cancelled,
    ),
    buildOption('listing', counts?.listing),
    buildOption('under_contract', counts?.underContract),
    buildOption('closed', counts?.closed),
    buildOption('cancelled', counts?.cancelled),
  ];
}

export function TransactionsScreen() {
  const isAdmin = useCurrentUser().role === 'admin';
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StatusFilter>();
  const [ownerFilter, setOwnerFilter] = useState<OwnerFilter | null>(null);
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const filter = { search, ownerId: ownerFilter?.ownerId, officeId: ownerFilter?.officeId };
  const { query, transactions } = useTransactionList({ ...filter, status });
  const counts = useTransactionCounts(filter).data;
  const isFiltered = Boolean(search ?? status ?? ownerFilter);
  const hasNoTransactions = !isFiltered && transactions?.length === 0;

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <TabHeader
            title="Transactions"
            overline={isAdmin ? (ownerFilter?.label ?? 'All agents') : undefined}
            actions={
              <>
                {isAdmin && <OwnerFilterButton value={ownerFilter} onChange={setOwnerFilter} />}
                <IconButton
                  icon={Plus}
                  label="Add a transaction"
                  variant="primary"
                  onPress={openNewTransaction}
                />
              </>
            }
          />
          {!hasNoTransactions && (
            <>
              <SearchInput label="Search by address or client" value={searchText} onChange={setSearchText} />
              <FilterChips options={buildStatusOptions(counts)} value={status} onChange={setStatus} />
            </>
          )}
        </>
      }
    >
      <PagedList
        layout="cards"
        query={query}
        items={transactions}
        renderItem={(transaction) => <TransactionCard transaction={transaction} />}
        skeleton={<PropertyCardsSkeleton />}
        offlineMessage="Changes will sync when you reconnect."
        empty={
          isFiltered ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={House}
              title="No transactions yet"
              message="Deadlines, contacts and documents for each home stay together, from listing to closing."
              action={{ label: 'New transaction', icon: Plus, onPress: openNewTransaction }}
            />
          )
        }
      />
    </Screen>
  );
}
