import { Toaster } from 'sonner-native';

import { typography, useColors, useThemeName } from '@/theme';

export function Toasts() {
  const colors = useColors();
  return (
    <Toaster
      theme={useThemeName()}
      position="top-center"
      visibleToasts={1}
      toastOptions={{
        style: { backgroundColor: colors.surfaceNested, borderWidth: 1, borderColor: colors.outline },
        titleStyle: { ...typography.bodyMedium, color: colors.foregroundStrong },
        actionButtonStyle: { backgroundColor: colors.accent, borderWidth: 0 },
        actionButtonTextStyle: { ...typography.bodyStrong, color: colors.onAccent },
      }}
    />
  );
}
