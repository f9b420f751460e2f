import { useState } from 'react';
import { View } from 'react-native';

import type { EarlierContact } from '@/api/generated/api.schemas';
import { Avatar, ListRow, NoResults, QueryBoundary, SearchInput, Sheet } from '@/components/ui';
import { formatPhone } from '@/lib/phone';
import { joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { useEarlierContactsQuery } from '../hooks/partyQueries';
import { ROLE_LABELS } from '../roles';

interface EarlierContactsSheetProps {
  onPick: (contact: EarlierContact) => void;
  onClose: () => void;
}

export function EarlierContactsSheet({ onPick, onClose }: EarlierContactsSheetProps) {
  const [search, setSearch] = useState('');
  const query = useEarlierContactsQuery(useDebouncedValue(search));
  return (
    <Sheet title="Used before" onClose={onClose}>
      <SearchInput label="Search by name or company" value={search} onChange={setSearch} />
      <QueryBoundary query={query}>
        {(contacts) =>
          contacts.length === 0 ? (
            <NoResults message="Contacts from your transactions show up here." />
          ) : (
            <View>
              {contacts.map((contact) => (
                <ListRow
                  key={joinFacts(contact.name, contact.email, contact.phone)}
                  title={contact.name}
                  subtitle={joinFacts(
                    ROLE_LABELS[contact.role],
                    contact.company ?? formatPhone(contact.phone ?? ''),
                  )}
                  leading={<Avatar name={contact.name} />}
                  trailing={null}
                  onPress={() => onPick(contact)}
                />
              ))}
            </View>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
