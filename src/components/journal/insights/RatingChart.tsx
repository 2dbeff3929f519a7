import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Svg, Text } from 'react-native-svg';
import { useAppTheme } from '../../../theme/useAppTheme';
import { STAR_SCORES } from '../../ui/StarShape';
import {
  CHART,
  scaleRating,
  selectVisibleTicks,
  type Tick,
} from './chartLayout';

const FONT_SIZE = 12;
const BASELINE_OFFSET = 4;

interface RatingChartProps {
  /** Read by screen readers instead of the drawing. */
  summary: string;
  ticks: Tick[];
  /** SVG elements under the grid. */
  background: ReactNode;
  children: ReactNode;
}

/** A grid with ratings on the vertical axis. */
export function RatingChart({
  summary,
  ticks,
  background,
  children,
}: RatingChartProps) {
  const { colors, fonts } = useAppTheme();
  const labelProps = {
    fill: colors.onSurfaceVariant,
    fontFamily: fonts.regular.fontFamily,
    fontSize: FONT_SIZE,
  };
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CHART.width} ${CHART.height}`}
      >
        {background}
        {STAR_SCORES.map(rating => (
          <G key={rating} transform={`translate(0 ${scaleRating(rating)})`}>
            <Text {...labelProps} y={BASELINE_OFFSET}>
              {rating}
            </Text>
            <Line
              x1={CHART.left}
              x2={CHART.width}
              stroke={colors.outlineVariant}
            />
          </G>
        ))}
        {selectVisibleTicks(ticks).map(({ x, label }) => (
          <Text
            key={x}
            {...labelProps}
            x={x}
            y={CHART.height - BASELINE_OFFSET}
            textAnchor="middle"
          >
            {label}
          </Text>
        ))}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', aspectRatio: CHART.width / CHART.height },
});
