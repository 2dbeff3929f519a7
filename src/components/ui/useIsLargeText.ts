import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** Returns whether the system font scale is at least `MIN_LARGE_FONT_SCALE`, at any window width. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
