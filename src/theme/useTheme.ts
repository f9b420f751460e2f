import AsyncStorage from '@react-native-async-storage/async-storage';
import { StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { type Colors, darkColors, lightColors } from './colors';

export type ThemeName = 'light' | 'dark';
export type ThemePreference = ThemeName | 'system';

export const useThemeStore = create<{ preference: ThemePreference }>()(
  persist((): { preference: ThemePreference } => ({ preference: 'system' }), {
    name: 'theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThemeName(): ThemeName {
  const preference = useThemeStore((state) => state.preference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemThemeName : preference;
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once for each theme, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
