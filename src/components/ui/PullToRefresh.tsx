import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme } from '../../theme/useAppTheme';

/** A themed value for the `refreshControl` prop of a scroll view or list. */
export function PullToRefresh(props: RefreshControlProps) {
  const { colors } = useAppTheme();

  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceFloating}
      {...props}
    />
  );
}
