import { View } from 'react-native';

import { formatDate } from '@/lib/dates';
import { getInitials } from '@/lib/text';
import { createStylesHook, radii, sizes, spacing } from '@/theme';

import { ApiImage } from './ApiImage';
import { Text } from './Text';

export function DateTile({ calendarDate }: { calendarDate: string }) {
  const styles = useStyles();
  return (
    <View style={styles.dateTile}>
      <Text variant="caption">{formatDate(calendarDate, 'month')}</Text>
      <Text variant="button">{formatDate(calendarDate, 'day')}</Text>
    </View>
  );
}

interface AvatarProps {
  name: string;
  photoPath?: string | null;
  size?: number;
}

export function Avatar({ name, photoPath, size = sizes.touchTarget }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size > 56 ? 'figure' : 'bodyStrong'} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {photoPath ? <ApiImage path={photoPath} style={styles.photo} /> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dateTile: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceNested,
  },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  photo: { position: 'absolute', inset: 0 },
}));
