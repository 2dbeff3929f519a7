import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import type { AppTheme } from './theme';
import { useAppTheme } from './useAppTheme';

/** Returns a hook for the styles that `buildStyles` creates, once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (
    theme: AppTheme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: AppTheme) =>
    StyleSheet.create<Styles>(buildStyles(theme)),
  );

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
