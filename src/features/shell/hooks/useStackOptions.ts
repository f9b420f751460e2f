import { useColors } from '@/theme';

/** Screens draw their own header with `StackHeader` or `TabHeader`. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
