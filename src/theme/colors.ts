/** Each text colour has at least 4.5:1 contrast on `background`, `surface` and `surfaceNested`. */
export const darkColors = {
  background: '#000000',
  surface: '#0C1220',
  surfaceNested: '#141C2E',
  bar: '#05080F',
  divider: '#1E293B',
  outline: '#334155',
  foregroundStrong: '#F1F5F9',
  foregroundDefault: '#CBD5E1',
  foregroundMuted: '#94A3B8',
  accent: '#0EA5E9',
  onAccent: '#00131D',
  accentTint: '#0B2539',
  accentOutline: '#0D5578',
  accentGlow: 'rgba(14, 165, 233, 0.2)',
  positive: '#34D399',
  warning: '#FBBF24',
  negative: '#F87171',
  shadow: 'rgba(0, 0, 0, 0)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  // A document's page and the ink on it, which no theme changes.
  paper: '#FFFFFF',
  ink: '#0F172A',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#EEF2F6',
  surface: '#FFFFFF',
  surfaceNested: '#F1F4F8',
  bar: '#FFFFFF',
  divider: '#E2E8F0',
  outline: '#CBD5E1',
  foregroundStrong: '#0F172A',
  foregroundDefault: '#1E293B',
  foregroundMuted: '#475569',
  accent: '#0459D6',
  onAccent: '#FFFFFF',
  accentTint: '#E6EFFE',
  accentOutline: '#A8C8FA',
  accentGlow: 'rgba(4, 89, 214, 0.12)',
  positive: '#15733A',
  warning: '#854D0E',
  negative: '#B42318',
  shadow: 'rgba(15, 23, 42, 0.06)',
  scrim: 'rgba(15, 23, 42, 0.45)',
  paper: '#FFFFFF',
  ink: '#0F172A',
};
