import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { TextStyle } from 'react-native';
import { useLocale } from '../i18n/localeContext';

// Each weight is a family of its own, because Android does not derive weights.
export const fontSources = {
  Inter_400Regular,
  Inter_600SemiBold,
  Poppins_600SemiBold,
};

export const MAX_FONT_SCALE = 2;
/** For text whose container cannot scroll or grow much: a header, an image, a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

function defineTextStyle(
  fontFamily: keyof typeof fontSources,
  fontSize: number,
  lineHeight: number,
): TextStyle & { lineHeight: number } {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  display: defineTextStyle('Poppins_600SemiBold', 36, 46),
  hero: defineTextStyle('Poppins_600SemiBold', 28, 36),
  title: defineTextStyle('Poppins_600SemiBold', 24, 32),
  heading: defineTextStyle('Poppins_600SemiBold', 18, 24),
  subheading: defineTextStyle('Poppins_600SemiBold', 16, 22),
  bodyLarge: defineTextStyle('Inter_400Regular', 16, 24),
  body: defineTextStyle('Inter_400Regular', 14, 20),
  bodyStrong: defineTextStyle('Inter_600SemiBold', 14, 20),
  caption: defineTextStyle('Inter_400Regular', 12, 16),
  captionStrong: defineTextStyle('Inter_600SemiBold', 12, 16),
};

export type TextVariant = keyof typeof typography;

/**
 * Devanagari's vowel marks need a line height of at least 1.5 em. Poppins has Devanagari
 * glyphs; Inter has none, so regular text falls back to the system's font.
 */
const hindiTypography: typeof typography = {
  display: defineTextStyle('Poppins_600SemiBold', 36, 54),
  hero: defineTextStyle('Poppins_600SemiBold', 26, 40),
  title: defineTextStyle('Poppins_600SemiBold', 24, 38),
  heading: defineTextStyle('Poppins_600SemiBold', 18, 28),
  subheading: defineTextStyle('Poppins_600SemiBold', 16, 26),
  bodyLarge: defineTextStyle('Inter_400Regular', 16, 26),
  body: defineTextStyle('Inter_400Regular', 14, 22),
  bodyStrong: defineTextStyle('Poppins_600SemiBold', 14, 22),
  caption: defineTextStyle('Inter_400Regular', 13, 20),
  captionStrong: defineTextStyle('Poppins_600SemiBold', 12, 19),
};

export function useTypography(): typeof typography {
  return useLocale() === 'hi' ? hindiTypography : typography;
}
