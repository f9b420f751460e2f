import { useRef } from 'react';
import OtpTextInput from 'react-native-otp-textinput';

import { createStylesHook, radii, spacing, typography, useColors } from '@/theme';

const CODE_LENGTH = 6;

export function CodeInput({ onComplete }: { onComplete: (code: string) => void }) {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<OtpTextInput>(null);
  const completedCodeRef = useRef('');

  function changeCode(code: string) {
    if (code.length === CODE_LENGTH && code !== completedCodeRef.current) onComplete(code);
    completedCodeRef.current = code;
  }

  // Pasting or autofill puts the whole code into one cell.
  function spreadPastedCode(cellText: string) {
    if (cellText.length > 1) inputRef.current?.setValue(cellText.slice(0, CODE_LENGTH));
  }

  return (
    <OtpTextInput
      ref={inputRef}
      autoFocus
      aria-label="Code digit"
      autoComplete="one-time-code"
      keyboardType="number-pad"
      inputCount={CODE_LENGTH}
      maxLength={CODE_LENGTH}
      handleTextChange={changeCode}
      handleCellTextChange={spreadPastedCode}
      tintColor={colors.accent}
      offTintColor={colors.outline}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 60,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    color: colors.foregroundStrong,
    fontFamily: typography.figure.fontFamily,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
