import { mapValues, range, round, sumBy } from 'es-toolkit';
import { addLocalDays, type LocalDate } from '../shared/localDate';

export const STATISTICS_DAY_COUNT = 30;

export const STATISTICS_METRICS = [
  'visitCount',
  'stampCount',
  'ratingCount',
  'postCount',
  'wantAlertCount',
] as const;

export type StatisticsMetric = (typeof STATISTICS_METRICS)[number];

export type ActivityCounts = Record<StatisticsMetric | 'ratingSum', number>;

export const EMPTY_ACTIVITY_COUNTS: ActivityCounts = {
  visitCount: 0,
  stampCount: 0,
  ratingCount: 0,
  ratingSum: 0,
  postCount: 0,
  wantAlertCount: 0,
};

/** `venueDays/{venueId}_{localDate}`. An absent count is 0. */
export interface VenueDay extends Partial<ActivityCounts> {
  id: string;
  venueId: string;
  /** In the venue's time zone. */
  localDate: LocalDate;
}

export interface StatisticsDay extends ActivityCounts {
  localDate: LocalDate;
}

export interface VenueStatistics {
  /** Oldest first; the last one is today. */
  days: StatisticsDay[];
  totals: ActivityCounts;
  /** The totals of the equally long period before `days`. */
  previousTotals: ActivityCounts;
}

export function getVenueDayId(venueId: string, localDate: LocalDate): string {
  return `${venueId}_${localDate}`;
}

/** Returns the dates of the previous and the current period, oldest first. */
export function listStatisticsDates(today: LocalDate): LocalDate[] {
  return range(1 - 2 * STATISTICS_DAY_COUNT, 1).map(dayOffset =>
    addLocalDays(today, dayOffset),
  );
}

function sumCounts(days: readonly Partial<ActivityCounts>[]): ActivityCounts {
  return mapValues(EMPTY_ACTIVITY_COUNTS, (_, name) =>
    sumBy(days, day => day[name] ?? 0),
  );
}

export function summarizeStatistics(
  venueDays: readonly VenueDay[],
  today: LocalDate,
): VenueStatistics {
  const allDays = listStatisticsDates(today).map(localDate => ({
    localDate,
    ...sumCounts(venueDays.filter(day => day.localDate === localDate)),
  }));
  const days = allDays.slice(STATISTICS_DAY_COUNT);

  return {
    days,
    totals: sumCounts(days),
    previousTotals: sumCounts(allDays.slice(0, STATISTICS_DAY_COUNT)),
  };
}

/** Returns the relative change to two decimals, or undefined when the previous total is 0. */
export function computeTrend(
  { totals, previousTotals }: VenueStatistics,
  metric: StatisticsMetric,
): number | undefined {
  return previousTotals[metric] === 0
    ? undefined
    : round(totals[metric] / previousTotals[metric] - 1, 2);
}
