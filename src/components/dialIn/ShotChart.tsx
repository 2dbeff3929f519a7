import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Polyline, Rect, Svg, Text } from 'react-native-svg';
import type { NumberedAttempt } from '../../../domain/dialIn/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useAppTheme } from '../../theme/useAppTheme';
import { layOutShotChart, SHOT_CHART } from './layOutShotChart';
import { TASTE_TONES } from './tasteTones';

const FONT_SIZE = 12;
const BASELINE_OFFSET = 4;
const POINT_RADIUS = 12;

export function ShotChart({ attempts }: { attempts: NumberedAttempt[] }) {
  const { t } = useTranslation('dialIn');
  const { colors, tones, fonts, radius } = useAppTheme();
  const { formatRatio } = useFormatters();
  const { timeTicks, ratioTicks, targetWindow, points } =
    layOutShotChart(attempts);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SHOT_CHART.width} ${SHOT_CHART.height}`}
    >
      <Rect
        {...targetWindow}
        rx={radius.medium}
        fill={colors.tertiaryContainer}
      />
      <G
        fill={colors.onSurfaceVariant}
        fontFamily={fonts.regular.fontFamily}
        fontSize={FONT_SIZE}
      >
        {ratioTicks.map(({ value, position }) => (
          <G key={value}>
            <Text y={position + BASELINE_OFFSET}>{formatRatio(value)}</Text>
            <Line
              x1={SHOT_CHART.left}
              x2={SHOT_CHART.width}
              y1={position}
              y2={position}
              stroke={colors.outlineVariant}
            />
          </G>
        ))}
        {timeTicks.map(({ value, position }) => (
          <Text
            key={value}
            x={position}
            y={SHOT_CHART.height - BASELINE_OFFSET}
            textAnchor="middle"
          >
            {t('seconds', { value })}
          </Text>
        ))}
      </G>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray={[3, 4]}
      />
      {points.map(({ x, y, taste, shotNumber }) => (
        <G key={shotNumber}>
          <Circle
            cx={x}
            cy={y}
            r={POINT_RADIUS}
            fill={tones[TASTE_TONES[taste]].solid}
            stroke={colors.surfaceContainerLowest}
            strokeWidth={2}
          />
          <Text
            x={x}
            y={y + BASELINE_OFFSET}
            fill={tones[TASTE_TONES[taste]].onSolid}
            fontFamily={fonts.semiBold.fontFamily}
            fontSize={FONT_SIZE}
            textAnchor="middle"
          >
            {shotNumber}
          </Text>
        </G>
      ))}
    </Svg>
  );
}
