import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import { Fragment } from 'react';

import type { Folder } from '@/api/generated/api.schemas';
import { Button, Icon, IconTile, ListGroup, ListRow, Row, Text } from '@/components/ui';

import { AUDIENCE_LABELS, getAudience } from '../folderTree';

interface FolderNavigationProps {
  folders: Folder[];
  onOpen: (folder: Folder) => void;
}

export function FolderRows({ folders, onOpen }: FolderNavigationProps) {
  return (
    <ListGroup>
      {folders.map((folder) => {
        const audience = getAudience(folder.effectiveRoles);
        const isRestricted = audience !== 'everyone';
        return (
          <ListRow
            key={folder.id}
            title={folder.name}
            subtitle={isRestricted ? AUDIENCE_LABELS[audience] : null}
            leading={<IconTile icon={isRestricted ? FolderLock : FolderIcon} />}
            onPress={() => onOpen(folder)}
          />
        );
      })}
    </ListGroup>
  );
}

/** `path` runs from the top folder down to the open one. `onOpen` gets no folder for the top level. */
export function Breadcrumbs({ path, onOpen }: { path: Folder[]; onOpen: (folder?: Folder) => void }) {
  return (
    <Row wrap gap="xs" role="navigation" aria-label="Folder path">
      <Button variant="link" label="Documents" onPress={() => onOpen()} />
      {path.map((folder, index) => (
        <Fragment key={folder.id}>
          <Icon icon={ChevronRight} size={16} />
          {index === path.length - 1 ? (
            <Text variant="bodyMedium">{folder.name}</Text>
          ) : (
            <Button variant="link" label={folder.name} onPress={() => onOpen(folder)} />
          )}
        </Fragment>
      ))}
    </Row>
  );
}
