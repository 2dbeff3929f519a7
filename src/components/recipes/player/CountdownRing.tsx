import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../../theme/useAppTheme';
import { ProgressRing } from '../../ui/ProgressRing';

const STROKE_WIDTH = 14;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  size: number;
  remainingMs: number;
  /** 0 draws only the track. */
  durationMs: number;
  isRunning: boolean;
  children: ReactNode;
}

/** Animates the arc on the UI thread from each tick's value to the next one. */
export function CountdownRing({
  size,
  remainingMs,
  durationMs,
  isRunning,
  children,
}: CountdownRingProps) {
  const { colors } = useAppTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedRemainingMs = useSharedValue(remainingMs);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset:
      circumference * (1 - animatedRemainingMs.get() / Math.max(1, durationMs)),
  }));

  useEffect(() => {
    animatedRemainingMs.set(remainingMs);
    if (isRunning) {
      const duration = Math.min(remainingMs, millisecondsInSecond);
      animatedRemainingMs.set(
        withTiming(remainingMs - duration, { duration, easing: Easing.linear }),
      );
    }
  }, [animatedRemainingMs, remainingMs, isRunning]);

  return (
    <ProgressRing
      progress={0}
      size={size}
      strokeWidth={STROKE_WIDTH}
      color="secondary"
    >
      {durationMs > 0 && (
        <View style={styles.arc}>
          <Svg width={size} height={size}>
            <AnimatedCircle
              animatedProps={arcProps}
              cx={size / 2}
              cy={size / 2}
              r={radius}
              fill="none"
              stroke={colors.secondary}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
            />
          </Svg>
        </View>
      )}
      {children}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
