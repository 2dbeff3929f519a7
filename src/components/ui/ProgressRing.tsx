import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorRole } from '../../theme/colors';
import { useAppTheme } from '../../theme/useAppTheme';
import { TRACK_OPACITY } from './progressTrack';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth?: number;
  color?: ColorRole;
  /** Overrides `color` on a surface that does not follow the theme. */
  strokeColor?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth = 4,
  color = 'tertiary',
  strokeColor,
  children,
}: ProgressRingProps) {
  const { colors } = useAppTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: strokeColor ?? colors[color],
    strokeWidth,
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
