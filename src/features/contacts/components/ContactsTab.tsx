import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Party, TransactionOverview } from '@/api/generated/api.schemas';
import { EmptyState, ListGroup, QueryBoundary } from '@/components/ui';

import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';
import { getPartiesQueryOptions } from '../hooks/partyQueries';

export function ContactsTab({ transaction }: { transaction: TransactionOverview }) {
  const query = useQuery(getPartiesQueryOptions(transaction.id));
  const [editedParty, setEditedParty] = useState<Party | null>(null);
  return (
    <>
      <QueryBoundary query={query}>
        {(parties) =>
          parties.length === 0 ? (
            <EmptyState
              icon={Users}
              title="No contacts yet"
              message="Add your clients, the lender and title to reach them in one tap."
            />
          ) : (
            <ListGroup>
              {parties.map((party) => (
                <ContactRow key={party.id} party={party} onPress={() => setEditedParty(party)} />
              ))}
            </ListGroup>
          )
        }
      </QueryBoundary>
      {editedParty && (
        <ContactSheet transaction={transaction} party={editedParty} onClose={() => setEditedParty(null)} />
      )}
    </>
  );
}
