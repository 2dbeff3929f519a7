import type { AppTheme } from './theme';

const LIGHT_BASEMAP_COLORS = {
  land: '#ECDFCB',
  street: '#FBF5EC',
  avenue: '#FFFDF9',
  park: '#D8EBD5',
  water: '#BFD9DD',
};

const DARK_BASEMAP_COLORS: typeof LIGHT_BASEMAP_COLORS = {
  land: '#382C23',
  street: '#271E17',
  avenue: '#1D1611',
  park: '#22412E',
  water: '#203338',
};

export function getBasemapColors(theme: AppTheme) {
  return theme.isDark ? DARK_BASEMAP_COLORS : LIGHT_BASEMAP_COLORS;
}
