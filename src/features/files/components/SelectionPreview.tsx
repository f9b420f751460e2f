import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { ActivityIndicator } from 'react-native';

import { Button, Column, Icon, IconButton, IconTile, ListRow, Row, Text, Touchable } from '@/components/ui';
import { createStylesHook, radii, spacing } from '@/theme';

import { formatFileSize } from '../fileTexts';
import type { FilePicker, FileSelection } from '../hooks/useFilePicker';

interface SelectionPreviewProps {
  picker: FilePicker;
  selection: FileSelection;
  isLocked: boolean;
}

export function SelectionPreview({ picker, selection, isLocked }: SelectionPreviewProps) {
  const styles = useStyles();
  const { source, files } = selection;

  if (source === 'files') {
    return files.map((file) => (
      <ListRow
        key={file.uri}
        title={file.name}
        subtitle={file.sizeBytes === null ? null : formatFileSize(file.sizeBytes)}
        leading={<IconTile icon={FileText} />}
        action={
          <Button
            variant="link"
            label="Change"
            disabled={isLocked}
            onPress={() => picker.pickFrom('files')}
          />
        }
      />
    ));
  }

  return (
    <Row wrap align="flex-start">
      {files.map((file, index) => (
        <Column key={file.uri} gap="none">
          <Image source={{ uri: file.uri }} accessibilityLabel="" style={styles.tile} />
          <Row gap="none" justify="space-between" style={styles.caption}>
            <Text variant="caption">Page {index + 1}</Text>
            <IconButton
              icon={Trash}
              variant="plain"
              label={`Remove page ${index + 1}`}
              disabled={isLocked}
              onPress={() => picker.removeFile(index)}
            />
          </Row>
        </Column>
      ))}
      <Touchable
        disabled={isLocked || picker.isPicking}
        onPress={() => picker.pickFrom(source)}
        style={[styles.tile, styles.addTile]}
      >
        {picker.isPicking ? <ActivityIndicator aria-hidden /> : <Icon icon={Plus} color="accent" />}
        <Text variant="captionMedium" color="accent" align="center">
          Add a page
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: 112, height: 144, borderRadius: radii.tile, borderWidth: 1, borderColor: colors.outline },
  addTile: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, borderStyle: 'dashed' },
  caption: { paddingLeft: spacing.sm },
}));
