import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { getTheme } from './theme';
import { ThemeContext, useAppTheme } from './useAppTheme';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  /** For scripts that the bundled fonts lack. Defaults to the enclosing provider's value. */
  useSystemFont?: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  useSystemFont,
  children,
}: ThemeProviderProps) {
  const parentTheme = useAppTheme();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = getTheme(
    scheme === 'dark',
    useSystemFont ?? parentTheme.useSystemFont,
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
