import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';

import { useOfficesQuery } from '@/api/offices';
import {
  Avatar,
  FilterChips,
  IconButton,
  ListRow,
  NoResults,
  PagedList,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { getMemberPhotoPath } from '@/lib/memberPhoto';
import { formatCount, joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { useRosterQuery, useRosterSummaryQuery } from '../hooks/rosterQueries';

export function RosterScreen() {
  const [search, setSearch] = useState('');
  const [officeId, setOfficeId] = useState<string>();
  const query = useRosterQuery(useDebouncedValue(search.trim()), officeId);
  const summary = useRosterSummaryQuery().data;
  const offices = useOfficesQuery().data ?? [];
  const officeOptions = [
    { value: undefined, label: 'All offices' },
    ...offices.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <StackHeader
            title="Roster"
            subtitle={summary && formatCount(summary.memberCount, 'person', 'people')}
            action={
              <IconButton
                icon={Handshake}
                label="Referrals"
                onPress={() => router.push('/roster/referrals')}
              />
            }
          />
          <SearchInput label="Name, specialty, phone or email" value={search} onChange={setSearch} />
          {offices.length > 1 && (
            <FilterChips options={officeOptions} value={officeId} onChange={setOfficeId} />
          )}
        </>
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={(member) => (
          <ListRow
            title={member.name}
            subtitle={joinFacts(member.officeName, member.specialties.join(', '))}
            leading={<Avatar name={member.name} photoPath={getMemberPhotoPath(member)} />}
            onPress={() => router.push(`/roster/${member.id}`)}
          />
        )}
        empty={<NoResults />}
      />
    </Screen>
  );
}
