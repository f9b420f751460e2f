import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { View } from 'react-native';

import { listManagedMembers } from '@/api/generated/api';
import { useOfficesQuery } from '@/api/offices';
import { Icon, IconButton, ListRow, NoResults, QueryBoundary, SearchInput, Sheet } from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

export interface OwnerFilter {
  label: string;
  ownerId?: string;
  officeId?: string;
}

interface OwnerFilterProps {
  value: OwnerFilter | null;
  onChange: (value: OwnerFilter | null) => void;
}

/** Lets an admin narrow the list to one office or agent. */
export function OwnerFilterButton({ value, onChange }: OwnerFilterProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectFilter(filter: OwnerFilter | null) {
    onChange(filter);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={ListFilter}
        label="Filter by office or agent"
        color={value ? 'accent' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Office or agent" onClose={() => setIsOpen(false)}>
          <OwnerOptions value={value} onChange={selectFilter} />
        </Sheet>
      )}
    </>
  );
}

function OwnerOptions({ value, onChange }: OwnerFilterProps) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const officeFilters = (useOfficesQuery().data ?? [])
    .filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()))
    .map(({ id, name }) => ({ label: name, officeId: id }));
  const query = useQuery({
    queryKey: ['members', 'owner-filters', search],
    queryFn: async () =>
      (await listManagedMembers({ search })).items.map(({ id, name }) => ({ label: name, ownerId: id })),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

  function renderOption(filter: OwnerFilter | null) {
    const isSelected = filter?.ownerId === value?.ownerId && filter?.officeId === value?.officeId;
    return (
      <ListRow
        key={filter?.ownerId ?? filter?.officeId}
        title={filter?.label ?? 'All agents'}
        subtitle={filter?.officeId ? 'Everyone in this office' : null}
        trailing={isSelected ? <Icon icon={Check} color="accent" /> : null}
        onPress={() => onChange(filter)}
      />
    );
  }

  return (
    <>
      <SearchInput label="Search by name" value={searchText} onChange={setSearchText} />
      <View>
        {search === '' && renderOption(null)}
        {officeFilters.map(renderOption)}
        <QueryBoundary query={query}>
          {(filters) =>
            filters.length + officeFilters.length === 0 ? <NoResults /> : filters.map(renderOption)
          }
        </QueryBoundary>
      </View>
    </>
  );
}
