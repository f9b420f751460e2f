import { useQueryClient } from '@tanstack/react-query';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import type { Folder } from '@/api/generated/api.schemas';
import { Button, Row, showSuccess } from '@/components/ui';
import { FileUploadSheet } from '@/features/files';
import { useIsOnline } from '@/offline/useIsOnline';

import { FolderSheet } from './FolderSheet';

/** Documents live in folders, so the top level offers no upload. */
export function StaffActions({ folders, folder }: { folders: Folder[]; folder: Folder | undefined }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'folder' | 'upload' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row>
      <Button
        fill
        variant={folder ? 'secondary' : 'primary'}
        icon={FolderPlus}
        label="New folder"
        disabled={!isOnline}
        onPress={() => setOpenSheet('folder')}
      />
      {folder && (
        <Button
          fill
          icon={Upload}
          label="Add a file"
          disabled={!isOnline}
          onPress={() => setOpenSheet('upload')}
        />
      )}
      {openSheet === 'folder' && (
        <FolderSheet folders={folders} parentId={folder?.id ?? null} onClose={closeSheet} />
      )}
      {openSheet === 'upload' && folder && (
        <FileUploadSheet
          asksForName
          title={`Add to ${folder.name}`}
          buildTarget={(name) => ({
            path: `/folders/${folder.id}/documents?name=${encodeURIComponent(name)}`,
          })}
          onUploaded={() =>
            queryClient
              .invalidateQueries({ queryKey: ['company-documents'] })
              .then(() => showSuccess('Document added'))
          }
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
