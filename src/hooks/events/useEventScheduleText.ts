import { useTranslation } from 'react-i18next';
import { countEventDays } from '../../../domain/events/eventSchedule';
import type { CoffeeEvent } from '../../../domain/events/types';
import { joinDetails } from '../../utils/joinDetails';
import { useFormatters } from '../i18n/useFormatters';

/** Returns an event's dates and times as its own time zone shows them. */
export function useEventScheduleText(event: CoffeeEvent) {
  const { t } = useTranslation('events');
  const { formatDate, formatTime } = useFormatters();
  const { startsAt, endsAt, timeZone } = event;
  const dayCount = countEventDays(event);
  const startTime = formatTime(startsAt, timeZone);
  const endTime = formatTime(endsAt, timeZone);
  const formatShortDate = (timeMs: number) =>
    formatDate(timeMs, { weekday: 'short', timeZone });

  if (dayCount > 1) {
    const dates = `${formatShortDate(startsAt)} – ${formatShortDate(endsAt)}`;
    return {
      summary: dates,
      dates,
      times: joinDetails(
        t('dayCount', { count: dayCount }),
        t('multiDayTimes', { startTime, endTime }),
      ),
    };
  }
  return {
    summary: joinDetails(formatShortDate(startsAt), startTime),
    dates: formatDate(startsAt, { weekday: 'long', month: 'long', timeZone }),
    times: `${startTime} – ${endTime}`,
  };
}
