import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppTheme } from './useAppTheme';

/** Returns the app theme in the form that `NavigationContainer` takes. */
export function useNavigationTheme(): Theme {
  const { colors, isDark } = useAppTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.surface,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
