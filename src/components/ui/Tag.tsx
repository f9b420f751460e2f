import { View } from 'react-native';

import { type ColorName, createStylesHook, radii, spacing } from '@/theme';

import { Text } from './Text';

export type Tone = 'neutral' | 'accent' | 'positive' | 'warning' | 'negative' | 'pending';

export function getToneColor(tone: Tone): ColorName {
  return tone === 'neutral' || tone === 'pending' ? 'foregroundMuted' : tone;
}

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'neutral' }: TagProps) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, tone === 'pending' && styles.pending]}>
      <Text variant="captionMedium" color={getToneColor(tone)}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  pending: { borderStyle: 'dashed' },
}));
