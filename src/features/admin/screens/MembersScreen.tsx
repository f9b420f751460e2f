import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import type { ManagedMemberStatus } from '@/api/generated/api.schemas';
import {
  ActionSheet,
  FilterChips,
  IconButton,
  NoResults,
  type Option,
  PagedList,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { MemberRow } from '../components/MemberRow';
import { MemberSheet } from '../components/MemberSheet';
import { useMembersQuery } from '../hooks/adminQueries';

const STATUS_OPTIONS: Option<ManagedMemberStatus | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'deactivated', label: 'Deactivated' },
];

export function MembersScreen() {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ManagedMemberStatus>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'invitation' | null>(null);
  const query = useMembersQuery({ search: useDebouncedValue(search.trim()), status });
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <StackHeader
            title="Members"
            action={
              <IconButton
                icon={Plus}
                label="Add members"
                variant="primary"
                onPress={() => setOpenSheet('menu')}
              />
            }
          />
          <SearchInput label="Search by name or email" value={search} onChange={setSearch} />
          <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={(member) => (
          <MemberRow member={member} onPress={() => router.push(`/admin/members/${member.id}`)} />
        )}
        empty={<NoResults message={search ? undefined : 'Nobody has this status right now.'} />}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title="Add members"
          onClose={closeSheet}
          actions={[
            {
              label: 'Invite someone',
              description: 'By name and work email',
              icon: UserPlus,
              onPress: () => setOpenSheet('invitation'),
            },
            {
              label: 'Import a spreadsheet',
              description: 'The roster you already have, as CSV or Excel',
              icon: FileSpreadsheet,
              onPress: () => router.push('/admin/members/import'),
            },
          ]}
        />
      )}
      {openSheet === 'invitation' && <MemberSheet onClose={closeSheet} />}
    </Screen>
  );
}
