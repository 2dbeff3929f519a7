import { View, type DimensionValue } from 'react-native';
import type { RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: keyof typeof RADIUS;
}

/** One placeholder block. A `SkeletonGroup` animates and labels a set of them. */
export function Skeleton({
  width = '100%',
  height,
  radius = 'small',
}: SkeletonProps) {
  const theme = useAppTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: theme.radius[radius],
        backgroundColor: theme.colors.surfaceContainerHigh,
      }}
    />
  );
}
