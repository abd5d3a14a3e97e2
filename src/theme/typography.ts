import type { TextStyle } from 'react-native';

import type { Language } from '../i18n/languages';

export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';

export const typography = {
  poster: { fontSize: 44, lineHeight: 60, weight: 'bold' },
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 25, weight: 'semibold' },
  reading: { fontSize: 18, lineHeight: 29, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  bodyStrong: { fontSize: 16, lineHeight: 23, weight: 'semibold' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
} as const satisfies Record<
  string,
  { fontSize: number; lineHeight: number; weight: FontWeight }
>;

export type TextVariant = keyof typeof typography;

// Android resolves a bundled font by file name and iOS by PostScript name, so
// the files in src/assets/fonts are named after their PostScript names.
const latinFonts: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: 'Inter-Regular' },
  medium: { fontFamily: 'Inter-Medium' },
  semibold: { fontFamily: 'Inter-SemiBold' },
  bold: { fontFamily: 'Inter-Bold' },
};

const japaneseFonts: Record<FontWeight, TextStyle> = {
  regular: { fontFamily: 'BIZUDPGothic-Regular' },
  medium: { fontFamily: 'BIZUDPGothic-Regular' },
  semibold: { fontFamily: 'BIZUDPGothic-Bold' },
  bold: { fontFamily: 'BIZUDPGothic-Bold' },
};

const systemFonts: Record<FontWeight, TextStyle> = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

export function usesLatinScript(language: Language): boolean {
  return !['ja', 'ko', 'zh-Hans', 'zh-Hant'].includes(language);
}

/** Returns Inter, BIZ UDPGothic, or the system font for Korean and Chinese. */
export function getFontStyle(
  language: Language,
  weight: FontWeight,
): TextStyle {
  if (language === 'ja') {
    return japaneseFonts[weight];
  }
  return usesLatinScript(language) ? latinFonts[weight] : systemFonts[weight];
}
