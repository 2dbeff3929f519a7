import { createContext, useContext } from 'react';
import { applyOpacity, type ColorRole } from '../../theme/colors';
import { useAppTheme } from '../../theme/useAppTheme';

export const MUTED_OPACITY = 0.8;

/** The default colour of text and icons inside a tonal container. */
export const ContentColorContext = createContext<string | null>(null);

export function useContentColor(role?: ColorRole, isMuted = false): string {
  const { colors } = useAppTheme();
  const inheritedColor = useContext(ContentColorContext);

  if (role) {
    return colors[role];
  }
  if (inheritedColor) {
    return isMuted
      ? applyOpacity(inheritedColor, MUTED_OPACITY)
      : inheritedColor;
  }
  return isMuted ? colors.onSurfaceVariant : colors.onSurface;
}
