import type { StampInk } from '../../../../domain/passport/types';
import { useAppTheme } from '../../../theme/useAppTheme';

const INK_COLORS: Record<StampInk, { light: string; dark: string }> = {
  cherry: { light: '#B5372B', dark: '#FF9C8C' },
  cobalt: { light: '#27557F', dark: '#93C1EC' },
  forest: { light: '#2F6646', dark: '#9BD3AC' },
  ochre: { light: '#9E620C', dark: '#EBC07F' },
  plum: { light: '#76336F', dark: '#E0A5D8' },
  teal: { light: '#136A6E', dark: '#7FD2D0' },
  rust: { light: '#AE4A16', dark: '#F7AE7E' },
  indigo: { light: '#41408F', dark: '#B5B4F5' },
  rose: { light: '#AB3560', dark: '#F7A1BF' },
  espresso: { light: '#5E3A28', dark: '#DDBFA5' },
};

/** Returns the colours of `ink` and of the paper under it in the current theme. */
export function useStampColors(ink: StampInk) {
  const { isDark, colors } = useAppTheme();
  return {
    inkColor: INK_COLORS[ink][isDark ? 'dark' : 'light'],
    paperColor: colors.surfaceContainerLowest,
  };
}

/** The gold of level stamps, badges and the passport cover, the same in both themes. */
export const FOIL_COLORS = {
  highlight: '#FFF1D6',
  base: '#EBC07F',
  shade: '#B98A3E',
};

export const PASSPORT_COVER_COLOR = '#5A1F1B';
