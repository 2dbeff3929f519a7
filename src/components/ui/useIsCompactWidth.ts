import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns whether the window is narrow for the current text size. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
