import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';

import { ApiImage, Icon } from '@/components/ui';
import { createStylesHook, radii } from '@/theme';

/** The first page, from `<recordPath>/thumbnail`, over an icon that shows until it loads. */
export function FileThumbnail({ recordPath, fileId }: { recordPath: string; fileId: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Icon icon={FileText} color="accent" />
      <ApiImage
        path={`${recordPath}/thumbnail?version=${fileId}`}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: 40,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.accentTint,
  },
}));
