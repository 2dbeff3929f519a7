import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { listDayIntervals } from '../../../domain/venues/editOpeningHours';
import {
  WEEKDAYS,
  getLocalWeekday,
  sortIntervals,
} from '../../../domain/venues/openingHours';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useNow } from '../../hooks/time/useNow';
import { useOpeningHoursText } from '../../hooks/venues/useOpeningHoursText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function WeeklyHours({
  venue,
}: {
  venue: Pick<Venue, 'openingHours' | 'timeZone' | 'city' | 'citySlug'>;
}) {
  const { t } = useTranslation('venues');
  const { formatCity } = useFormatters();
  const { formatWeekday, formatInterval } = useOpeningHoursText();
  const currentWeekday = getLocalWeekday(venue.timeZone, new Date(useNow()));

  return (
    <Card gap="sm">
      {WEEKDAYS.map(weekday => {
        const intervals = sortIntervals(
          listDayIntervals(venue.openingHours, weekday),
        );
        const variant =
          weekday === currentWeekday ? 'labelLarge' : 'bodyMedium';
        return (
          <Row
            key={weekday}
            accessible
            align="flex-start"
            justify="space-between"
          >
            <AppText variant={variant}>
              {upperFirst(formatWeekday(weekday))}
            </AppText>
            <AppText
              variant={variant}
              align="right"
              isMuted={intervals.length === 0}
            >
              {intervals.map(formatInterval).join('\n') || t('hours.closed')}
            </AppText>
          </Row>
        );
      })}
      <AppText variant="bodySmall" isMuted>
        {t('hours.localTime', { city: formatCity(venue) })}
      </AppText>
    </Card>
  );
}
