import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { RADIUS, SPACING } from './metrics';
import { createTones } from './tones';
import { BUNDLED_FONTS, SYSTEM_FONTS, createTypography } from './typography';

const LIGHT_SHADOWS = {
  control: '0px 2px 10px rgba(46, 24, 12, 0.14)',
  floating: '0px 6px 20px rgba(46, 24, 12, 0.18)',
};

const DARK_SHADOWS = {
  control: '0px 2px 10px rgba(0, 0, 0, 0.35)',
  floating: '0px 6px 20px rgba(0, 0, 0, 0.45)',
};

function createTheme(isDark: boolean, useSystemFont: boolean) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const fonts = useSystemFont ? SYSTEM_FONTS : BUNDLED_FONTS;
  return {
    isDark,
    useSystemFont,
    colors,
    tones: createTones(colors),
    fonts,
    typography: createTypography(fonts),
    spacing: SPACING,
    radius: RADIUS,
    /** Values for the `boxShadow` style. */
    shadows: isDark ? DARK_SHADOWS : LIGHT_SHADOWS,
  };
}

export type AppTheme = ReturnType<typeof createTheme>;

const THEMES = {
  light: {
    bundled: createTheme(false, false),
    system: createTheme(false, true),
  },
  dark: { bundled: createTheme(true, false), system: createTheme(true, true) },
};

/** Returns the same object for the same arguments, so style sheets can be cached by theme. */
export function getTheme(isDark: boolean, useSystemFont: boolean): AppTheme {
  return THEMES[isDark ? 'dark' : 'light'][
    useSystemFont ? 'system' : 'bundled'
  ];
}
