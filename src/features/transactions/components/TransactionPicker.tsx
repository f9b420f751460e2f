import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { TransactionOverview, TransactionOverviewStatus } from '@/api/generated/api.schemas';
import {
  Button,
  Card,
  Column,
  PropertyCardsSkeleton,
  QueryFallback,
  SearchInput,
  Text,
} from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { spacing } from '@/theme';

import { TransactionProperty } from './TransactionProperty';
import { useTransactionList } from '../hooks/useTransactionList';

const MIN_SEARCHABLE_COUNT = 6;

interface TransactionPickerProps {
  /** Lets an admin choose among another member's transactions. */
  ownerId?: string;
  status?: TransactionOverviewStatus;
  side?: TransactionOverview['side'];
  emptyMessage: string;
  onSelect: (transaction: TransactionOverview) => void;
}

/** The member's own transactions to choose from. It does not scroll, so it fits in a `Screen` or `Sheet`. */
export function TransactionPicker({ ownerId, status, side, emptyMessage, onSelect }: TransactionPickerProps) {
  const user = useCurrentUser();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());
  const { query, transactions } = useTransactionList({
    status,
    ownerId: ownerId ?? user.id,
    search: debouncedSearch || undefined,
  });
  const choices = transactions?.filter((transaction) => (side ?? transaction.side) === transaction.side);
  const isSearchable =
    search !== '' || debouncedSearch !== '' || (transactions?.length ?? 0) >= MIN_SEARCHABLE_COUNT;

  return (
    <Column>
      {isSearchable && (
        <SearchInput label="Search by address or client" value={search} onChange={setSearch} />
      )}
      {choices === undefined && (
        <QueryFallback query={query} skeleton={<PropertyCardsSkeleton cardCount={2} />} />
      )}
      {choices?.length === 0 && !query.hasNextPage && (
        <Text color="foregroundMuted">{debouncedSearch ? 'No transaction matches that.' : emptyMessage}</Text>
      )}
      {choices?.map((transaction) => (
        <Card key={transaction.id} style={{ padding: spacing.md }} onPress={() => onSelect(transaction)}>
          <TransactionProperty transaction={transaction} />
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          variant="link"
          label="Show more"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
