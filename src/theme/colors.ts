export const LIGHT_COLORS = {
  primary: '#4A2C1D',
  onPrimary: '#FFF8F1',
  primaryContainer: '#F4D9C3',
  onPrimaryContainer: '#2E180C',
  secondary: '#8A5A1E',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#FCE3B8',
  onSecondaryContainer: '#3B2503',
  tertiary: '#2F6646',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#D8EBD5',
  onTertiaryContainer: '#0F2F1C',
  accent: '#B5372B',
  onAccent: '#FFFFFF',
  accentContainer: '#FCDDD5',
  onAccentContainer: '#55120B',
  error: '#A8201A',
  onError: '#FFFFFF',
  errorContainer: '#FFDAD5',
  onErrorContainer: '#410002',
  surface: '#FBF5EC',
  surfaceContainerLowest: '#FFFDF9',
  surfaceContainer: '#F4EADB',
  surfaceContainerHigh: '#ECDFCB',
  onSurface: '#231811',
  onSurfaceVariant: '#66564A',
  outline: '#8C7B6D',
  outlineVariant: '#E3D5C2',
  surfaceFloating: '#FFFDF9',
  inverseSurface: '#231811',
  onInverseSurface: '#FBF5EC',
  inverseSecondary: '#EBC07F',
  star: '#D98E1F',
  scrim: '#231811',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;

export const DARK_COLORS: ThemeColors = {
  primary: '#F0CFB4',
  onPrimary: '#33190A',
  primaryContainer: '#4D3222',
  onPrimaryContainer: '#FBE4D1',
  secondary: '#EBC07F',
  onSecondary: '#3B2503',
  secondaryContainer: '#4E3814',
  onSecondaryContainer: '#FCE3B8',
  tertiary: '#9BD3AC',
  onTertiary: '#0F2F1C',
  tertiaryContainer: '#22412E',
  onTertiaryContainer: '#D8EBD5',
  accent: '#FF9C8C',
  onAccent: '#55120B',
  accentContainer: '#5E241C',
  onAccentContainer: '#FCDDD5',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#7A1712',
  onErrorContainer: '#FFDAD5',
  surface: '#17110D',
  surfaceContainerLowest: '#231B15',
  surfaceContainer: '#2B211A',
  surfaceContainerHigh: '#382C23',
  onSurface: '#F3E8DB',
  onSurfaceVariant: '#BFAE9E',
  outline: '#94836F',
  outlineVariant: '#40342A',
  surfaceFloating: '#382C23',
  inverseSurface: '#F3E8DB',
  onInverseSurface: '#231811',
  inverseSecondary: '#7A4D14',
  star: '#E5A23C',
  scrim: '#000000',
};

/** The same in light and dark. */
export const FLAVOR_FAMILY_COLORS = {
  berry: '#9C3764',
  citrus: '#F0B429',
  stoneFruit: '#EE8B52',
  tropical: '#E2603A',
  driedFruit: '#7E3B3B',
  floral: '#E7A3BC',
  sweet: '#D9A05B',
  cocoa: '#5E3A28',
  nutty: '#B98A5E',
  spice: '#A8502F',
  fermented: '#6B3F7A',
  green: '#6E9B5F',
  roasted: '#3D3531',
};

/** Content colour on a saturated fill, a photo or the camera view. */
export const ON_ARTWORK_COLOR = '#FFFFFF';

/** Returns the `#RRGGBB` value `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${hexColor}${alpha}`;
}
