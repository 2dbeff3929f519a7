import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import {
  parseClockTime,
  type OpeningState,
} from '../../../domain/venues/openingHours';
import type { OpeningInterval } from '../../../domain/venues/types';
import type { ColorRole } from '../../theme/colors';
import { useFormatters } from '../i18n/useFormatters';

const CLOSING_SOON_MINUTES = 45;
/** Adding a weekday's number of days to this Sunday gives a date on that weekday. */
const REFERENCE_SUNDAY_MS = Date.UTC(2023, 0, 1);

/** Returns an instant whose UTC clock shows `time`. */
export function convertClockTimeToUtc(time: string): number {
  return REFERENCE_SUNDAY_MS + parseClockTime(time) * millisecondsInMinute;
}

export function useOpeningHoursText() {
  const { t } = useTranslation('venues');
  const { formatTime, formatDateParts } = useFormatters();

  function formatClockTime(time: string): string {
    return formatTime(convertClockTimeToUtc(time), 'UTC');
  }

  function formatWeekday(
    weekday: number,
    length: 'long' | 'short' = 'long',
  ): string {
    return formatDateParts(REFERENCE_SUNDAY_MS + weekday * millisecondsInDay, {
      weekday: length,
      timeZone: 'UTC',
    });
  }

  function formatInterval({ opensAt, closesAt }: OpeningInterval): string {
    return opensAt === '00:00' && closesAt === '00:00'
      ? t('hours.alwaysOpen')
      : `${formatClockTime(opensAt)} – ${formatClockTime(closesAt)}`;
  }

  function describeOpeningState(state: OpeningState): {
    text: string;
    color: ColorRole;
  } {
    if (state.status === 'unknown') {
      return { text: t('hours.unknown'), color: 'onSurfaceVariant' };
    }
    if (state.status === 'alwaysOpen') {
      return { text: t('hours.alwaysOpen'), color: 'tertiary' };
    }
    const { time, weekday, dayOffset, minutesUntil } = state.nextChange;
    const values = {
      time: formatClockTime(time),
      weekday: formatWeekday(weekday, 'short'),
    };
    if (state.status === 'closed') {
      const key =
        (['hours.opensToday', 'hours.opensTomorrow'] as const)[dayOffset] ??
        'hours.opensOnDay';
      return { text: t(key, values), color: 'onSurfaceVariant' };
    }
    if (minutesUntil <= CLOSING_SOON_MINUTES) {
      return { text: t('hours.closesSoon', values), color: 'secondary' };
    }
    return {
      text: t(
        minutesUntil < minutesInDay ? 'hours.openUntil' : 'hours.openUntilDay',
        values,
      ),
      color: 'tertiary',
    };
  }

  return {
    formatClockTime,
    formatWeekday,
    formatInterval,
    describeOpeningState,
  };
}
