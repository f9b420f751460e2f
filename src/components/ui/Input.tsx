import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook, radii, sizes, spacing, typography, useColors, useThemeName } from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, isInvalid, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>{children}</View>
  );
}

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** For the one figure that a step asks for. */
  isLarge?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({
  label,
  isInvalid,
  isLarge,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.foregroundMuted}
        selectionColor={colors.accent}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={isLarge ? 1.3 : 2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isLarge && styles.large, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

interface SearchInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon icon={Search} />}
      trailing={
        value !== '' && (
          <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.negative, boxShadow: `0 0 0 1px ${colors.negative}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.foregroundStrong,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: {
    minHeight: 66,
    fontFamily: typography.figureLarge.fontFamily,
    fontSize: typography.figureLarge.fontSize,
  },
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
