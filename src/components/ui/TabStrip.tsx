import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { createStylesHook, sizes, spacing } from '@/theme';

import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Leaves part of the previous tab showing.
const SCROLL_MARGIN = 120;

interface TabStripProps<Value extends string> {
  tabs: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs within a screen. The selected one scrolls into view. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<string, number>>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setTabOffsets((offsets) => ({ ...offsets, [tab.value]: layout.x }))
          }
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <Text variant="bodyMedium" color={tab.value === value ? 'foregroundStrong' : 'foregroundMuted'}>
            {tab.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  content: { gap: 20, paddingHorizontal: spacing.lg },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
