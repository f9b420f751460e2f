import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing } from '@/theme';

import { OfflineBanner } from './Banner';
import { useRefreshControl } from './useRefreshControl';

// Room under the focused input for its hint or error.
const FOCUSED_INPUT_MARGIN = 48;

interface ScreenProps {
  /** Stays fixed: a `TabHeader` or `StackHeader`, and anything that follows it. */
  header?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass `false` when the child scrolls itself and sets its own padding, as `PagedList` does. */
  scrolls?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** What being offline means on this screen. */
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({ header, footer, scrolls = true, onRefresh, offlineMessage, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          <OfflineBanner message={offlineMessage} />
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.bar,
  },
}));
