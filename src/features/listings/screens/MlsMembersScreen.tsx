import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import { useState } from 'react';

import type { MlsMember } from '@/api/generated/api.schemas';
import {
  Avatar,
  EmptyState,
  ListRow,
  NoResults,
  PagedList,
  QueryFallback,
  Screen,
  SearchInput,
  StackHeader,
  Tag,
} from '@/components/ui';
import { joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { MlsMemberSheet } from '../components/MlsMemberSheet';
import { useMlsConnectionsQuery, useMlsMembersQuery } from '../hooks/useMlsSettings';

export function MlsMembersScreen() {
  const [search, setSearch] = useState('');
  const [editedMember, setEditedMember] = useState<MlsMember | null>(null);
  const membersQuery = useMlsMembersQuery(useDebouncedValue(search.trim()));
  const connectionsQuery = useMlsConnectionsQuery();
  const connections = connectionsQuery.data;
  const header = <StackHeader title="MLS members" />;

  if (!connections?.length) {
    return (
      <Screen header={header}>
        {connections ? (
          <EmptyState
            icon={Database}
            title="Connect an MLS first"
            message="Then link each agent to theirs."
            action={{ label: 'Connect an MLS', onPress: () => router.push('/admin/mls/new') }}
          />
        ) : (
          <QueryFallback query={connectionsQuery} />
        )}
      </Screen>
    );
  }

  function renderMember(member: MlsMember) {
    const connection = connections?.find(({ id }) => id === member.connectionId);
    return (
      <ListRow
        title={member.name}
        subtitle={
          connection ? joinFacts(connection.name, member.mlsMemberId ?? 'No member ID') : member.officeName
        }
        leading={<Avatar name={member.name} size={40} />}
        trailing={member.connectionId ? undefined : <Tag label="Not linked" tone="warning" />}
        onPress={() => setEditedMember(member)}
      />
    );
  }

  return (
    <Screen scrolls={false} header={header}>
      <PagedList
        query={membersQuery}
        items={membersQuery.data}
        header={<SearchInput label="Search by name" value={search} onChange={setSearch} />}
        renderItem={renderMember}
        empty={<NoResults message="Check the spelling of the name." />}
      />
      {editedMember && (
        <MlsMemberSheet
          member={editedMember}
          connections={connections}
          onClose={() => setEditedMember(null)}
        />
      )}
    </Screen>
  );
}
