import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { AuditEntry, AuditEntryCategory } from '@/api/generated/api.schemas';
import {
  EmptyState,
  FilterChips,
  IconTile,
  ListRow,
  NoResults,
  type Option,
  PagedList,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { formatInstant } from '@/lib/dates';
import { capitalize, joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { useAuditLogQuery } from '../hooks/adminQueries';

const CATEGORY_OPTIONS: Option<AuditEntryCategory | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'changes', label: 'Changes' },
  { value: 'sign_ins', label: 'Sign-ins' },
  { value: 'failures', label: 'Refused' },
];
const CATEGORY_ICONS = {
  changes: <IconTile icon={Pencil} />,
  sign_ins: <IconTile icon={LogIn} color="foregroundMuted" />,
  failures: <IconTile icon={ShieldAlert} color="negative" />,
};

export function AuditLogScreen() {
  const { timezone } = useCurrentUser().office;
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<AuditEntryCategory>();
  const query = useAuditLogQuery({ search: useDebouncedValue(search.trim()), category });

  function renderEntry({ summary, actorName, createdAt, ipAddress, category: entryCategory }: AuditEntry) {
    const origin = joinFacts(actorName ?? 'Dormer', ipAddress);
    return (
      <ListRow
        title={summary}
        subtitle={`${origin}\n${capitalize(formatInstant(createdAt, timezone))}`}
        leading={CATEGORY_ICONS[entryCategory]}
      />
    );
  }

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <StackHeader title="Audit log" />
          <SearchInput label="Search names and events" value={search} onChange={setSearch} />
          <FilterChips options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
        </>
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={renderEntry}
        empty={
          search || category ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={ScrollText}
              title="Nothing logged yet"
              message="Sign-ins and changes to settings appear here."
            />
          )
        }
      />
    </Screen>
  );
}
