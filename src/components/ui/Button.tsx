import { ActivityIndicator } from 'react-native';

import { type ColorName, createStylesHook, radii, sizes, spacing, useColors } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'foregroundStrong',
  destructive: 'negative',
  link: 'accent',
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** 44 points high, for a button inside a card or header. */
  compact?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    compact,
    fill,
    isLoading,
    disabled,
    accessibilityLabel,
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={Boolean(disabled) || isLoading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} color={labelColor} />
      )}
      <Text
        variant={variant === 'link' ? 'bodyMedium' : compact ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'surface' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'surface', color, disabled }: IconButtonProps) {
  const styles = useStyles();
  const defaultColor = (
    { primary: 'onAccent', surface: 'foregroundStrong', plain: 'foregroundMuted' } as const
  )[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.iconButton, variant !== 'plain' && styles[variant], disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color ?? defaultColor} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  destructive: { borderWidth: 1, borderColor: colors.outline },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
