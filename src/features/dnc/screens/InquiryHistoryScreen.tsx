import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { type DncInquiry, DncInquiryResult } from '@/api/generated/api.schemas';
import {
  Button,
  FilterChips,
  IconButton,
  NoResults,
  type Option,
  PagedList,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsOnline } from '@/offline/useIsOnline';

import { type DateRange, DateRangeSheet } from '../components/DateRangeSheet';
import { InquiryRow } from '../components/InquiryRow';
import { NoChecks } from '../components/NoChecks';
import { RESULT_DISPLAYS } from '../dncText';
import { useInquiriesQuery } from '../hooks/dncQueries';
import { useCsvExport } from '../hooks/useCsvExport';

const RESULT_OPTIONS: Option<DncInquiry['result'] | undefined>[] = [
  { value: undefined, label: 'All' },
  ...Object.values(DncInquiryResult).map((value) => ({ value, label: RESULT_DISPLAYS[value].label })),
];

function formatDateRange({ fromOn, toOn }: DateRange): string {
  if (fromOn && toOn) return `${formatDate(fromOn, 'medium')} – ${formatDate(toOn, 'medium')}`;
  if (fromOn) return `Since ${formatDate(fromOn, 'medium')}`;
  return toOn ? `Through ${formatDate(toOn, 'medium')}` : 'All dates';
}

function buildExportPath(filters: Record<string, string | null | undefined>): string {
  const parameters = Object.entries(filters).flatMap(([name, value]) => (value ? `${name}=${value}` : []));
  return `/dnc/inquiries/export?${parameters.join('&')}`;
}

export function InquiryHistoryScreen() {
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const [result, setResult] = useState<DncInquiry['result']>();
  const [range, setRange] = useState<DateRange>({ fromOn: null, toOn: null });
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const filters = { result, ...range };
  const query = useInquiriesQuery({ ...filters, search: useDebouncedValue(search.trim()) });
  const csvExport = useCsvExport(
    buildExportPath(filters),
    'Do Not Call checks.csv',
    'Check your connection, or choose dates with at most 50,000 checks.',
  );
  const isFiltered = [search, ...Object.values(filters)].some(Boolean);

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <StackHeader
            title="Check history"
            subtitle={formatDateRange(range)}
            action={
              <IconButton
                icon={CalendarRange}
                label="Choose dates"
                onPress={() => setIsChoosingDates(true)}
              />
            }
          />
          <SearchInput label="Search names and numbers" value={search} onChange={setSearch} />
          <FilterChips options={RESULT_OPTIONS} value={result} onChange={setResult} />
        </>
      }
      // An export takes the result and date filters only, because a search can hold a phone number.
      footer={
        search === '' && (
          <Button
            variant="secondary"
            icon={Share}
            label="Export as CSV"
            disabled={!isOnline || !query.data?.length}
            isLoading={csvExport.isPending}
            onPress={() => csvExport.mutate()}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={(inquiry) => <InquiryRow inquiry={inquiry} showsMember />}
        offlineMessage="Searching and exporting need a connection."
        empty={isFiltered ? <NoResults /> : <NoChecks />}
      />
      {isChoosingDates && (
        <DateRangeSheet range={range} onChange={setRange} onClose={() => setIsChoosingDates(false)} />
      )}
    </Screen>
  );
}
