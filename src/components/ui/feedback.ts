import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { type ErrorMessages, getErrorMessage } from '@/api/errors';
import { type Confirmation, getDevice } from '@/device';

export function showSuccess(message: string, options: { onUndo?: () => unknown } = {}): void {
  const { onUndo } = options;
  const toastId = toast.success(message, {
    action: onUndo && {
      label: 'Undo',
      onClick: () => {
        toast.dismiss(toastId);
        onUndo();
      },
    },
  });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function showFailure(message: string): void {
  toast.error(message);
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

/** For a failed action outside a form. A form shows its error with `FormError`. */
export function showError(error: unknown, messages?: ErrorMessages): void {
  showFailure(getErrorMessage(error, messages));
}

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return getDevice().confirmAction(confirmation);
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
