import type { TextStyle } from 'react-native';

type FontFace = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

type ThemeFonts = Record<'heading' | 'regular' | 'semiBold', FontFace>;

// iOS resolves a family by PostScript name and Android by file name, so the two are equal.
// A `fontWeight` would make Android look for another file.
export const BUNDLED_FONTS: ThemeFonts = {
  heading: { fontFamily: 'Literata-SemiBold' },
  regular: { fontFamily: 'Onest-Regular' },
  semiBold: { fontFamily: 'Onest-SemiBold' },
};

export const SYSTEM_FONTS: ThemeFonts = {
  heading: { fontWeight: '700' },
  regular: { fontWeight: '400' },
  semiBold: { fontWeight: '600' },
};

export function createTypography({ heading, regular, semiBold }: ThemeFonts) {
  return {
    displayLarge: { ...heading, fontSize: 64, lineHeight: 72 },
    headlineLarge: { ...heading, fontSize: 30, lineHeight: 36 },
    headlineSmall: { ...heading, fontSize: 24, lineHeight: 30 },
    titleLarge: { ...heading, fontSize: 19, lineHeight: 26 },
    titleMedium: { ...semiBold, fontSize: 16, lineHeight: 22 },
    bodyLarge: { ...regular, fontSize: 16, lineHeight: 24 },
    bodyMedium: { ...regular, fontSize: 14, lineHeight: 20 },
    bodySmall: { ...regular, fontSize: 12, lineHeight: 16 },
    labelLarge: { ...semiBold, fontSize: 14, lineHeight: 20 },
    labelMedium: { ...semiBold, fontSize: 12, lineHeight: 16 },
    overline: {
      ...semiBold,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.9,
      textTransform: 'uppercase',
    },
  } satisfies Record<string, TextStyle>;
}

type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
