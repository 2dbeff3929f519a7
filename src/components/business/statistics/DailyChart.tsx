import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { maxBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type {
  StatisticsDay,
  StatisticsMetric,
} from '../../../../domain/business/statistics';
import type { LocalDate } from '../../../../domain/shared/localDate';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { applyOpacity } from '../../../theme/colors';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

interface DailyChartProps {
  days: StatisticsDay[];
  metric: StatisticsMetric;
  selectedDate: LocalDate | undefined;
  onSelectDate: (localDate: LocalDate | undefined) => void;
}

/** One bar a day, darker at weekends. A touch selects the day under it. */
export function DailyChart({
  days,
  metric,
  selectedDate,
  onSelectDate,
}: DailyChartProps) {
  const { t } = useTranslation('business');
  const { formatLocalDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [firstDay] = days;
  const peakDay = maxBy(days, day => day[metric]);

  if (!firstDay || !peakDay) {
    return null;
  }
  const peakCount = peakDay[metric];
  const summary =
    peakCount === 0
      ? t('statistics.chartEmpty')
      : t('statistics.chartSummary', {
          date: formatLocalDate(peakDay.localDate),
          total: formatNumber(peakCount),
        });

  function toggleDayAt(offsetX: number): void {
    const localDate =
      days[Math.floor((offsetX / width) * days.length)]?.localDate;
    onSelectDate(localDate === selectedDate ? undefined : localDate);
  }

  return (
    <Stack gap="xs">
      <Pressable
        role="img"
        aria-label={summary}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onPressIn={event => toggleDayAt(event.nativeEvent.locationX)}
      >
        {peakCount === 0 && (
          <AppText isMuted align="center" style={styles.emptyText}>
            {summary}
          </AppText>
        )}
        <View style={styles.bars}>
          {days.map(day => (
            <View
              key={day.localDate}
              style={[
                styles.bar,
                isWeekend(parseISO(day.localDate)) && styles.weekendBar,
                day.localDate === selectedDate && styles.selectedBar,
                {
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    (CHART_HEIGHT * day[metric]) / Math.max(1, peakCount),
                  ),
                },
              ]}
            />
          ))}
        </View>
      </Pressable>
      <Row justify="space-between" aria-hidden>
        <AppText variant="bodySmall" isMuted>
          {formatLocalDate(firstDay.localDate, { year: undefined })}
        </AppText>
        <AppText variant="bodySmall" isMuted>
          {t('statistics.today')}
        </AppText>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  // `locationX` is relative to the touched view, so the bars must not receive touches.
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: CHART_HEIGHT,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    borderRadius: 3,
    backgroundColor: applyOpacity(colors.secondary, 0.5),
  },
  weekendBar: { backgroundColor: colors.primary },
  selectedBar: { backgroundColor: colors.accent },
  emptyText: { position: 'absolute', top: spacing.xxl, left: 0, right: 0 },
}));
