import { ScrollView, View } from 'react-native';

import { createStylesHook, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that is an action and not a choice. */
  isSelected?: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, onPress, isSelected, role = 'radio' }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="bodyMedium" color={isSelected ? 'accent' : 'foregroundDefault'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface FilterChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One row of choices that scrolls to the screen's edges. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { fontSize: 14 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
