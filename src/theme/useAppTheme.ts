import { createContext, useContext } from 'react';
import { getTheme, type AppTheme } from './theme';

export const ThemeContext = createContext(getTheme(false, false));

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
