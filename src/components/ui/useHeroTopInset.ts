import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

/** Returns the height of a hero that the status bar and the floating header cover. */
export function useHeroTopInset(): number {
  return useSafeAreaInsets().top + MIN_TOUCH_SIZE + 2 * SPACING.sm;
}
