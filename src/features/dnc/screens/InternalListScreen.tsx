import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { DncEntry, DncEntryImportResult } from '@/api/generated/api.schemas';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  NoResults,
  PagedList,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { formatPhone } from '@/lib/phone';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsOnline } from '@/offline/useIsOnline';

import { AddEntrySheet } from '../components/AddEntrySheet';
import { EntryImportStatus } from '../components/EntryImportStatus';
import { EntrySheet } from '../components/EntrySheet';
import { formatEntryOrigin } from '../dncText';
import { useEntriesQuery } from '../hooks/dncQueries';
import { useCsvExport } from '../hooks/useCsvExport';
import { useListUpload } from '../hooks/useListUpload';

export function InternalListScreen() {
  const { timezone } = useCurrentUser().office;
  const isOnline = useIsOnline();
  const [search, setSearch] = useState('');
  const [openSheet, setOpenSheet] = useState<'actions' | 'add' | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<DncEntry | null>(null);
  const query = useEntriesQuery(useDebouncedValue(search.trim()));
  const upload = useListUpload<DncEntryImportResult>('/dnc/entries/import');
  const csvExport = useCsvExport('/dnc/entries/export', 'Internal Do Not Call list.csv');
  const importAction = { label: 'Import a list', onPress: () => upload.mutate() };

  function renderEntry(entry: DncEntry) {
    return (
      <ListRow
        title={formatPhone(entry.phoneE164)}
        subtitle={entry.reason ?? formatEntryOrigin(entry, timezone)}
        onPress={() => setSelectedEntry(entry)}
      />
    );
  }

  return (
    <Screen
      scrolls={false}
      header={
        <>
          <StackHeader
            title="Internal list"
            action={
              <IconButton
                icon={Ellipsis}
                label="Import or export"
                disabled={!isOnline}
                onPress={() => setOpenSheet('actions')}
              />
            }
          />
          <SearchInput label="Search numbers and reasons" value={search} onChange={setSearch} />
        </>
      }
      footer={<Button label="Add a number" disabled={!isOnline} onPress={() => setOpenSheet('add')} />}
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={renderEntry}
        header={<EntryImportStatus upload={upload} />}
        offlineMessage="Changing the list needs a connection."
        empty={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={PhoneOff}
              title="Nobody is on the list"
              message="Add anyone who asks your brokerage not to call, or import the CSV or Excel list you have."
              action={{ ...importAction, variant: 'secondary', disabled: !isOnline }}
            />
          )
        }
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title="Internal list"
          onClose={() => setOpenSheet(null)}
          actions={[
            { ...importAction, icon: FileSpreadsheet, description: 'CSV or Excel. It only adds numbers.' },
            { label: 'Export as CSV', icon: Share, onPress: () => csvExport.mutate() },
          ]}
        />
      )}
      {openSheet === 'add' && <AddEntrySheet onClose={() => setOpenSheet(null)} />}
      {selectedEntry && <EntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </Screen>
  );
}
