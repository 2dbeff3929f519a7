import { clamp } from 'es-toolkit';
import type { ViewProps } from 'react-native';

/** Opacity of the indicator's colour on the unfilled part. */
export const TRACK_OPACITY = 0.18;

/** Returns the accessibility props of an indicator; none without a `label`. */
export function getProgressAccessibility(
  progress: number,
  label: string | undefined,
): ViewProps {
  if (label === undefined) {
    return {};
  }
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clamp(progress, 0, 1) * 100),
  };
}
