import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  DMSans_600SemiBold,
  DMSans_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

function defineFont(fontFamily: keyof typeof fontAssets, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  title: defineFont('DMSans_700Bold', 28, 34),
  heading: defineFont('DMSans_600SemiBold', 22, 28),
  subheading: defineFont('DMSans_600SemiBold', 17, 22),
  lead: defineFont('Inter_500Medium', 18, 25),
  button: defineFont('Inter_600SemiBold', 16, 21),
  body: defineFont('Inter_400Regular', 15, 21),
  bodyMedium: defineFont('Inter_500Medium', 15, 21),
  bodyStrong: defineFont('Inter_600SemiBold', 15, 21),
  caption: defineFont('Inter_400Regular', 13, 18),
  captionMedium: defineFont('Inter_500Medium', 13, 18),
  figure: { ...defineFont('Inter_600SemiBold', 20, 26), fontVariant: ['tabular-nums'] },
  figureLarge: { ...defineFont('Inter_600SemiBold', 34, 41), fontVariant: ['tabular-nums'] },
  tabLabel: defineFont('Inter_500Medium', 11, 15),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
