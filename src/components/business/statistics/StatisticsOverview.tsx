import { chunk } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Stamp from 'lucide-react-native/icons/stamp';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeTrend,
  STATISTICS_METRICS,
  type StatisticsMetric,
  type VenueStatistics,
} from '../../../../domain/business/statistics';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { StatTile } from '../../ui/StatTile';
import { TileRow } from '../../ui/TileRow';
import { MetricCard } from './MetricCard';
import { TrendTag } from './TrendTag';

const METRIC_ICONS: Record<StatisticsMetric, LucideIcon> = {
  visitCount: Footprints,
  stampCount: Stamp,
  ratingCount: Star,
  postCount: MessagesSquare,
  wantAlertCount: BellRing,
};

/** Charts one metric. Each of the others is a tile that moves it into the chart. */
export function StatisticsOverview({
  statistics,
}: {
  statistics: VenueStatistics;
}) {
  const { t } = useTranslation(['business', 'venues']);
  const { formatNumber, formatRating } = useFormatters();
  const [chartedMetric, setChartedMetric] =
    useState<StatisticsMetric>('visitCount');
  const tileMetrics = STATISTICS_METRICS.filter(
    metric => metric !== chartedMetric,
  );

  function renderTile(metric: StatisticsMetric) {
    const count = statistics.totals[metric];
    const hasAverage = metric === 'ratingCount' && count > 0;

    return (
      <StatTile
        key={metric}
        icon={METRIC_ICONS[metric]}
        value={
          hasAverage
            ? formatRating(statistics.totals.ratingSum / count)
            : formatNumber(count)
        }
        label={
          hasAverage
            ? t('venues:ratingCount', { count })
            : t(`statistics.metrics.${metric}`)
        }
        // The trend is that of the rating count; beside the average it would read as the average's.
        trailing={
          !hasAverage && <TrendTag trend={computeTrend(statistics, metric)} />
        }
        onPress={() => setChartedMetric(metric)}
      />
    );
  }

  return (
    <>
      <MetricCard statistics={statistics} metric={chartedMetric} />
      {chunk(tileMetrics, 2).map((metrics, rowIndex) => (
        <TileRow key={rowIndex}>{metrics.map(renderTile)}</TileRow>
      ))}
    </>
  );
}
