import { useQuery } from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';

import type { ChecklistItem, TransactionOverview } from '@/api/generated/api.schemas';
import { EmptyState, ListGroup, QueryBoundary, Text } from '@/components/ui';

import { ChecklistItemRow } from './ChecklistItemRow';
import { ChecklistItemSheet } from './ChecklistItemSheet';
import { getChecklistQueryOptions } from '../hooks/timeOfSaleQueries';

export function TimeOfSaleTab({ transaction }: { transaction: TransactionOverview }) {
  const query = useQuery(getChecklistQueryOptions(transaction.id));
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const emptyMessage = transaction.city
    ? `Your brokerage has no rules for ${transaction.city}. Check with the city, and add what it requires.`
    : 'Add the city to this transaction to see what it requires.';
  return (
    <>
      <QueryBoundary query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={ClipboardCheck} title="No items yet" message={emptyMessage} />
          ) : (
            <>
              <ListGroup>
                {items.map((item) => (
                  <ChecklistItemRow key={item.id} item={item} onEdit={setEditedItem} />
                ))}
              </ListGroup>
              <Text variant="caption">Local requirements change. Confirm them with the city.</Text>
            </>
          )
        }
      </QueryBoundary>
      {editedItem && (
        <ChecklistItemSheet transaction={transaction} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </>
  );
}
