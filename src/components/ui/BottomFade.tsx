import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '../../theme/useAppTheme';

/** Fades scrolled content into the surface at the bottom of the parent. */
export function BottomFade({ height }: { height: number }) {
  const { colors } = useAppTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.75} stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
