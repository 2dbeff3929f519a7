import type { ThemeColors } from './colors';

export type Tone =
  'primary' | 'secondary' | 'tertiary' | 'accent' | 'neutral' | 'error';

interface ToneColors {
  /** Soft fill. */
  container: string;
  /** Text and icons on `container`. */
  content: string;
  /** Strong fill; also readable as text on a surface. */
  solid: string;
  /** Text and icons on `solid`. */
  onSolid: string;
}

export function createTones(colors: ThemeColors): Record<Tone, ToneColors> {
  return {
    primary: {
      container: colors.primaryContainer,
      content: colors.onPrimaryContainer,
      solid: colors.primary,
      onSolid: colors.onPrimary,
    },
    secondary: {
      container: colors.secondaryContainer,
      content: colors.onSecondaryContainer,
      solid: colors.secondary,
      onSolid: colors.onSecondary,
    },
    tertiary: {
      container: colors.tertiaryContainer,
      content: colors.onTertiaryContainer,
      solid: colors.tertiary,
      onSolid: colors.onTertiary,
    },
    accent: {
      container: colors.accentContainer,
      content: colors.onAccentContainer,
      solid: colors.accent,
      onSolid: colors.onAccent,
    },
    neutral: {
      container: colors.surfaceContainer,
      content: colors.onSurface,
      solid: colors.inverseSurface,
      onSolid: colors.onInverseSurface,
    },
    error: {
      container: colors.errorContainer,
      content: colors.onErrorContainer,
      solid: colors.error,
      onSolid: colors.onError,
    },
  };
}
