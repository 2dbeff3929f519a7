import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';

/** Returns a `contentContainerStyle` that clears the screen edges, the tab bar and the home bar. */
export function useScreenContentInsets({ hasFooter = false } = {}) {
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const coveredHeight = hasFooter ? 0 : (tabBarHeight ?? safeArea.bottom);

  return useMemo(
    () => ({
      paddingHorizontal: SCREEN_PADDING,
      paddingBottom: coveredHeight + SPACING.lg,
    }),
    [coveredHeight],
  );
}
