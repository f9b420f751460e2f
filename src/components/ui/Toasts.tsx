import { Toaster } from 'sonner-native';

import { sizes, spacing, typography, useColors, useThemeName } from '@/theme';

export function Toasts() {
  const colors = useColors();
  return (
    <Toaster
      theme={useThemeName()}
      position="top-center"
      visibleToasts={1}
      toastOptions={{
        style: { backgroundColor: colors.surfaceNested, borderWidth: 1, borderColor: colors.outline },
        toastContentStyle: { alignItems: 'center' },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
        buttonsStyle: { marginTop: 0 },
        titleStyle: { ...typography.bodyMedium, flex: 1, color: colors.foregroundStrong },
        actionButtonStyle: {
          backgroundColor: colors.accent,
          borderWidth: 0,
          minHeight: sizes.touchTarget,
          justifyContent: 'center',
        },
        actionButtonTextStyle: { ...typography.bodyStrong, color: colors.onAccent },
      }}
    />
  );
}
