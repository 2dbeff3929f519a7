import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeTrend,
  type StatisticsMetric,
  type VenueStatistics,
} from '../../../../domain/business/statistics';
import type { LocalDate } from '../../../../domain/shared/localDate';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { DailyChart } from './DailyChart';
import { TrendTag } from './TrendTag';

interface MetricCardProps {
  statistics: VenueStatistics;
  metric: StatisticsMetric;
}

export function MetricCard({ statistics, metric }: MetricCardProps) {
  const { t } = useTranslation('business');
  const { formatLocalDate, formatNumber } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { days, totals, previousTotals } = statistics;
  const selectedDay = days.find(day => day.localDate === selectedDate);

  return (
    <Card isHero padding="lg" gap="sm">
      <AppText variant="overline" role="heading">
        {t('statistics.heading', { metric: t(`statistics.metrics.${metric}`) })}
      </AppText>
      <Row justify="space-between" isWrapping>
        <Row>
          <AppText variant="headlineLarge">
            {formatNumber(totals[metric])}
          </AppText>
          <TrendTag trend={computeTrend(statistics, metric)} />
        </Row>
        {selectedDay ? (
          <Tag
            tone="accent"
            label={joinDetails(
              formatLocalDate(selectedDay.localDate, {
                weekday: 'short',
                year: undefined,
              }),
              formatNumber(selectedDay[metric]),
            )}
          />
        ) : (
          <AppText variant="bodySmall" isMuted>
            {t('statistics.previousTotal', {
              total: formatNumber(previousTotals[metric]),
            })}
          </AppText>
        )}
      </Row>
      <DailyChart
        days={days}
        metric={metric}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
    </Card>
  );
}
