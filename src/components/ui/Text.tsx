import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useColors } from '@/theme';

const MAX_FONT_SCALE = 2;
const HEADING_VARIANTS: TextVariant[] = ['title', 'heading'];
const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'foregroundDefault',
  caption: 'foregroundMuted',
  captionMedium: 'foregroundMuted',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...textProps }: TextProps) {
  const colors = useColors();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'foregroundStrong';
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
