import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { VendorCategory } from '@/api/generated/api.schemas';
import { useVendorCategoriesQuery, useVendorsQuery } from '@/api/vendorQueries';
import { OnlineAddButton } from '@/components/OnlineAddButton';
import {
  Button,
  Column,
  EmptyState,
  FilterChips,
  IconButton,
  NoResults,
  type Option,
  PagedList,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { toggleSelection } from '@/lib/selection';
import { formatCount } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsOnline } from '@/offline/useIsOnline';

import { ShareVendorsSheet } from '../components/ShareVendorsSheet';
import { VendorRow } from '../components/VendorRow';
import { VendorSheet } from '../components/VendorSheet';

type VendorFilter = VendorCategory | 'all' | 'hidden';

function useFilterOptions(): Option<VendorFilter>[] {
  const isStaff = useCurrentUser().role !== 'agent';
  const categories = useVendorCategoriesQuery().data ?? [];
  const options: Option<VendorFilter>[] = [
    { value: 'all', label: 'All' },
    ...categories
      .filter(({ vendorCount }) => vendorCount > 0)
      .map(({ category, label }) => ({ value: category, label })),
  ];
  return isStaff ? [...options, { value: 'hidden', label: 'Hidden' }] : options;
}

export function VendorsScreen() {
  const isOnline = useIsOnline();
  const filterOptions = useFilterOptions();
  const [filter, setFilter] = useState<VendorFilter>('all');
  const [searchText, setSearchText] = useState('');
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = useVendorsQuery({
    search,
    hidden: filter === 'hidden',
    category: filter === 'all' || filter === 'hidden' ? undefined : filter,
  });

  const headerAction = selectedIds ? (
    <IconButton icon={X} label="Stop selecting" onPress={() => setSelectedIds(null)} />
  ) : (
    Boolean(query.data?.length) && (
      <IconButton icon={Send} label="Select vendors to share" onPress={() => setSelectedIds([])} />
    )
  );
  const footer = selectedIds ? (
    <Button
      icon={Send}
      label={
        selectedIds.length > 0
          ? `Share ${formatCount(selectedIds.length, 'vendor')}`
          : 'Select vendors to share'
      }
      disabled={selectedIds.length === 0 || !isOnline}
      onPress={() => setIsSharing(true)}
    />
  ) : (
    <OnlineAddButton
      label="Add a vendor"
      renderSheet={(closeSheet) => <VendorSheet onClose={closeSheet} />}
    />
  );

  return (
    <Screen
      scrolls={false}
      header={<StackHeader title="Vendors" subtitle="Rated by your colleagues" action={headerAction} />}
      footer={footer}
    >
      <PagedList
        query={query}
        items={query.data}
        layout="rows"
        offlineMessage="Adding and sharing vendors need a connection."
        header={
          <Column gap="sm">
            <SearchInput label="Search vendors" value={searchText} onChange={setSearchText} />
            {filterOptions.length > 1 && (
              <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
            )}
          </Column>
        }
        empty={
          search || filter !== 'all' ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={Wrench}
              title="No vendors yet"
              message="Add an inspector, lender or mover that you trust."
            />
          )
        }
        renderItem={(vendor) =>
          selectedIds && !vendor.hidden ? (
            <VendorRow
              vendor={vendor}
              isSelected={selectedIds.includes(vendor.id)}
              onPress={() => setSelectedIds(toggleSelection(selectedIds, vendor.id))}
            />
          ) : (
            <VendorRow vendor={vendor} onPress={() => router.push(`/vendors/${vendor.id}`)} />
          )
        }
      />
      {isSharing && selectedIds && (
        <ShareVendorsSheet vendorIds={selectedIds} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}
