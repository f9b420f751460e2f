import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, radii, spacing } from '@/theme';

import { IconButton } from './Button';
import { confirmDiscard } from './feedback';
import { Row } from './Layout';
import { Text } from './Text';

const SLIDE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 240 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
  footer?: ReactNode;
  /** When it changes, the content mounts again and scrolls to its top. */
  contentKey?: string;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, hasUnsavedChanges, footer, contentKey, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => void requestClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => void requestClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.md },
            !isMotionReduced && SLIDE_ANIMATION,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton icon={X} label="Close" variant="plain" onPress={requestClose} />
          </Row>
          <ScrollView
            key={contentKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
