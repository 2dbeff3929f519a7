import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { memoize, once } from 'es-toolkit';
import { uses24HourClock, usesMetricSystem } from 'react-native-localize';
import { getCityName, type CityReference } from '../../domain/map/cityNames';
import { METERS_PER_KILOMETER } from '../../domain/shared/coordinates';
import type { Language } from '../../domain/shared/languages';
import type { LocalDate } from '../../domain/shared/localDate';
import { getPortableTimeZone } from '../../domain/shared/timeZones';
import { CITY_NAME_LOADERS } from './cityNameLoaders';
import { getLocaleTag } from './deviceLocale';
import { getDateLocale } from './getDateLocale';
import { getI18n } from './getI18n';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

const METRIC_UNITS = {
  small: 'meters',
  smallMeters: 1,
  large: 'kilometers',
  largeMeters: METERS_PER_KILOMETER,
} as const;
const IMPERIAL_UNITS = {
  small: 'feet',
  smallMeters: METERS_PER_FOOT,
  large: 'miles',
  largeMeters: METERS_PER_MILE,
} as const;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language) {
  const { t } = getI18n(language);
  const localeTag = getLocaleTag(language);
  const dateLocale = getDateLocale(language);
  // Constructing an Intl formatter is slow on Hermes.
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(localeTag, options),
    { getCacheKey: JSON.stringify },
  );
  const getDateTimeFormat = memoize(
    ({ timeZone, ...options }: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(localeTag, {
        ...options,
        timeZone: timeZone && getPortableTimeZone(timeZone),
      }),
    { getCacheKey: JSON.stringify },
  );
  const getListFormat = once(() => new Intl.ListFormat(localeTag));

  function formatNumber(
    value: number,
    options: Intl.NumberFormatOptions = {},
  ): string {
    return getNumberFormat({ maximumFractionDigits: 1, ...options }).format(
      value,
    );
  }

  function formatDateParts(
    timeMs: number,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return getDateTimeFormat(options).format(timeMs);
  }

  /** `4 Jan`, with the year unless it is the current one. */
  function formatDate(
    timeMs: number,
    options: Intl.DateTimeFormatOptions = {},
  ): string {
    const isCurrentYear =
      new Date(timeMs).getFullYear() === new Date().getFullYear();
    return formatDateParts(timeMs, {
      day: 'numeric',
      month: 'short',
      year: isCurrentYear ? undefined : 'numeric',
      ...options,
    });
  }

  return {
    /** 0 is Sunday and 1 is Monday. */
    weekStartsOn: dateLocale.options?.weekStartsOn ?? 1,
    formatNumber,
    formatDateParts,
    formatDate,

    /** Always one decimal, as in `4.0`. */
    formatRating: (rating: number): string =>
      formatNumber(rating, { minimumFractionDigits: 1 }),

    /** Text for a number field, which `parseDecimal` reads back. */
    formatInputNumber: (value: number | null): string =>
      value === null
        ? ''
        : formatNumber(value, { maximumFractionDigits: 2, useGrouping: false }),

    formatGrams: (grams: number): string =>
      t('formats:grams', { value: formatNumber(grams) }),

    formatCelsius: (degrees: number): string =>
      t('formats:celsius', { value: formatNumber(degrees) }),

    /** Formats grams of water per gram of coffee, as in `1:16.7`. */
    formatRatio: (ratio: number): string => `1:${formatNumber(ratio)}`,

    formatDistance(meters: number): string {
      const units = usesMetricSystem() ? METRIC_UNITS : IMPERIAL_UNITS;
      const smallValue = Math.round(meters / units.smallMeters / 10) * 10;
      if (smallValue < 1000) {
        return t(`formats:${units.small}`, { value: formatNumber(smallValue) });
      }
      const largeValue = meters / units.largeMeters;
      const value = formatNumber(largeValue, {
        maximumFractionDigits: largeValue < 10 ? 1 : 0,
      });
      return t(`formats:${units.large}`, { value });
    },

    formatCity: (reference: CityReference): string =>
      getCityName(reference, CITY_NAME_LOADERS[language]()),

    formatList: (items: readonly string[]): string =>
      getListFormat().format(items),

    formatLocalDate: (
      localDate: LocalDate,
      options: Intl.DateTimeFormatOptions = {},
    ): string =>
      formatDate(Date.parse(localDate), { ...options, timeZone: 'UTC' }),

    formatTime: (timeMs: number, timeZone?: string): string =>
      formatDateParts(timeMs, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock() ? 'h23' : 'h12',
        timeZone,
      }),

    /** `2 hours ago` for the past week, and the date before that. */
    formatRelativeTime(timeMs: number): string {
      const ageMs = Date.now() - timeMs;
      if (ageMs < millisecondsInMinute) {
        return t('formats:justNow');
      }
      return ageMs < millisecondsInWeek
        ? formatDistanceStrict(timeMs, Date.now(), {
            addSuffix: true,
            locale: dateLocale,
            roundingMethod: 'floor',
          })
        : formatDate(timeMs);
    },
  };
}
