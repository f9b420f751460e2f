import { router, useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useCurrentUser } from '@/api/currentUser';
import type { CompanyDocument, Folder } from '@/api/generated/api.schemas';
import {
  EmptyState,
  IconButton,
  ListRow,
  navigateBack,
  NoResults,
  PagedList,
  QueryFallback,
  Screen,
  SearchInput,
  StackHeader,
} from '@/components/ui';
import { describeFile, FileThumbnail, openFile } from '@/features/files';
import { joinFacts } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { DocumentSheet } from '../components/DocumentSheet';
import { Breadcrumbs, FolderRows } from '../components/FolderNavigation';
import { FolderSheet } from '../components/FolderSheet';
import { StaffActions } from '../components/StaffActions';
import { formatFolderPath, getFolderPath } from '../folderTree';
import { useCompanyDocumentsQuery, useFoldersQuery } from '../hooks/queries';

/** Each folder is its own screen in the stack, so that Back goes up one level. */
export function FolderScreen() {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const foldersQuery = useFoldersQuery();
  const folders = foldersQuery.data;
  if (folders && (!folderId || folders.some(({ id }) => id === folderId))) {
    return <FolderContents folders={folders} folderId={folderId} />;
  }
  return (
    <Screen header={<StackHeader title="Documents" />}>
      {folders ? (
        <EmptyState
          icon={FolderOpen}
          title="This folder isn’t available"
          message="It was deleted, or your role can’t open it."
        />
      ) : (
        <QueryFallback query={foldersQuery} />
      )}
    </Screen>
  );
}

function getFolderRoute(folder?: Folder): string {
  return folder ? `/company-documents?folderId=${folder.id}` : '/company-documents';
}

function FolderContents({ folders, folderId }: { folders: Folder[]; folderId: string | undefined }) {
  const isStaff = useCurrentUser().role !== 'agent';
  const [searchText, setSearchText] = useState('');
  const [editedDocument, setEditedDocument] = useState<CompanyDocument | null>(null);
  const [isEditingFolder, setIsEditingFolder] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const documentsQuery = useCompanyDocumentsQuery(folderId, search);
  const path = getFolderPath(folders, folderId);
  const folder = path.at(-1);
  const listedFolders = folders.filter(({ name, parentId }) =>
    search ? name.toLowerCase().includes(search.toLowerCase()) : parentId === (folderId ?? null),
  );
  const emptyState = search ? (
    <NoResults message="Search looks at the names of documents and folders." />
  ) : (
    <EmptyState
      icon={FolderOpen}
      title={folder ? 'This folder is empty' : 'No documents yet'}
      message={
        isStaff
          ? 'Add your brokerage’s policies, forms and guides.'
          : 'Your brokerage’s staff add documents here.'
      }
    />
  );

  function renderDocument(document: CompanyDocument) {
    const recordPath = `/company-documents/${document.id}`;
    return (
      <ListRow
        title={document.name}
        subtitle={joinFacts(
          search && formatFolderPath(folders, document.folderId),
          describeFile(document.file),
        )}
        leading={<FileThumbnail recordPath={recordPath} fileId={document.file.id} />}
        action={
          isStaff && (
            <IconButton
              variant="plain"
              icon={Pencil}
              label={`Edit ${document.name}`}
              onPress={() => setEditedDocument(document)}
            />
          )
        }
        onPress={() => openFile({ title: document.name, recordPath, ...document.file })}
      />
    );
  }

  return (
    <Screen
      scrolls={false}
      header={
        <StackHeader
          title={folder?.name ?? 'Documents'}
          action={
            isStaff &&
            folder && (
              <IconButton icon={Pencil} label="Edit folder" onPress={() => setIsEditingFolder(true)} />
            )
          }
        />
      }
      footer={isStaff && <StaffActions folders={folders} folder={folder} />}
    >
      <PagedList
        query={documentsQuery}
        items={folder || search ? documentsQuery.data : []}
        renderItem={renderDocument}
        header={
          <>
            <SearchInput label="Search all documents" value={searchText} onChange={setSearchText} />
            {folder && !search && (
              <Breadcrumbs path={path} onOpen={(ancestor) => router.push(getFolderRoute(ancestor))} />
            )}
            <FolderRows
              folders={listedFolders}
              onOpen={(subfolder) => router.push(getFolderRoute(subfolder))}
            />
          </>
        }
        empty={listedFolders.length === 0 && emptyState}
      />
      {editedDocument && (
        <DocumentSheet document={editedDocument} folders={folders} onClose={() => setEditedDocument(null)} />
      )}
      {isEditingFolder && folder && (
        <FolderSheet
          folders={folders}
          folder={folder}
          parentId={folder.parentId}
          onClose={() => setIsEditingFolder(false)}
          onDeleted={navigateBack}
        />
      )}
    </Screen>
  );
}
