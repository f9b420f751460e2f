export { SignedInLayout as default } from '@/features/shell';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
