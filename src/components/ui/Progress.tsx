import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

interface ProgressSegmentsProps {
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressSegments({ label, completedCount, totalCount }: ProgressSegmentsProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.segments}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[styles.track, styles.segment, index < completedCount && styles.completed]}
        />
      ))}
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, styles.completed, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  completed: { backgroundColor: colors.accent },
}));
