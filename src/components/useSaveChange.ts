import { useQueryClient } from '@tanstack/react-query';

import { showSuccess } from './ui';

/**
 * Returns a function for an online write. It awaits `request`, refetches what is on screen, confirms
 * with `message` and calls `onSaved`. A failure is left to the caller.
 */
export function useSaveChange(onSaved?: () => void) {
  const queryClient = useQueryClient();
  return async function saveChange(request: Promise<unknown>, message: string, onUndo?: () => unknown) {
    await request;
    await queryClient.invalidateQueries();
    showSuccess(message, { onUndo });
    onSaved?.();
  };
}
