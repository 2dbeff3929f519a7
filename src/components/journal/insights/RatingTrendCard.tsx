import { useTranslation } from 'react-i18next';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import type { RatingTrend } from '../../../../domain/journal/journalOverview';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useAppTheme } from '../../../theme/useAppTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CHART, scaleFraction, scaleRating } from './chartLayout';
import { RatingChart } from './RatingChart';

const PERIOD_FORMATS: Record<RatingTrend['unit'], Intl.DateTimeFormatOptions> =
  {
    day: { day: 'numeric', month: 'short', timeZone: 'UTC' },
    month: { month: 'short', timeZone: 'UTC' },
  };

export function RatingTrendCard({ trend }: { trend: RatingTrend }) {
  const { t } = useTranslation('journal');
  const { colors } = useAppTheme();
  const { formatDateParts, formatRating } = useFormatters();
  const points = trend.points.map(({ entry, averageRating }, index) => ({
    x: scaleFraction(index / (trend.points.length - 1)),
    y: scaleRating(averageRating),
    label: formatDateParts(
      Date.parse(entry.localDate),
      PERIOD_FORMATS[trend.unit],
    ),
    rating: formatRating(averageRating),
  }));
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${firstPoint.x},${CHART.bottom} ${linePoints} ${lastPoint.x},${CHART.bottom}`;

  return (
    <Card gap="sm">
      <AppText variant="titleMedium" role="heading">
        {t('insights.trendTitle')}
      </AppText>
      <AppText isMuted>
        {t('insights.trendSummary', {
          firstRating: firstPoint.rating,
          firstPeriod: firstPoint.label,
          lastRating: lastPoint.rating,
          lastPeriod: lastPoint.label,
        })}
      </AppText>
      <RatingChart
        summary={points
          .map(({ label, rating }) => `${label}: ${rating}`)
          .join('; ')}
        ticks={points}
        background={
          <Polygon
            points={areaPoints}
            fill={colors.secondaryContainer}
            fillOpacity={0.6}
          />
        }
      >
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map(({ x, y }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={4.5}
            fill={colors.surfaceContainerLowest}
            stroke={colors.secondary}
            strokeWidth={2.5}
          />
        ))}
      </RatingChart>
    </Card>
  );
}
