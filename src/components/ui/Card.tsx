import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, createStylesHook, radii, spacing, useColors } from '@/theme';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

interface SummaryCardProps {
  label: string;
  /** One plain sentence that says what the screen's figures mean. */
  sentence?: string;
  /** A figure at the top right. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The glowing card. A screen has at most one. */
export function SummaryCard({ label, sentence, trailing, children }: SummaryCardProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.summary}>
      <LinearGradient
        colors={[colors.accentTint, colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.55, y: 0.7 }}
        style={[StyleSheet.absoluteFill, { borderRadius: radii.card - 1 }]}
      />
      <View style={{ gap: 2 }}>
        <Row justify="space-between">
          <Text variant="captionMedium" color="accent">
            {label}
          </Text>
          {trailing}
        </Row>
        {sentence ? <Text variant="lead">{sentence}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

export interface Figure {
  value: string;
  label: string;
  color?: ColorName;
}

/** Large figures side by side, inside a card. They wrap when they do not fit. */
export function FigureTiles({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  return (
    <Row wrap align="stretch">
      {figures.map(({ value, label, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} role="group" style={styles.figureTile}>
          <Text variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  summary: { borderColor: colors.accentOutline, boxShadow: `0 0 18px ${colors.accentGlow}` },
  figureTile: {
    flexGrow: 1,
    flexBasis: 120,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceNested,
  },
}));
