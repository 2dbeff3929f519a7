import { WEEKDAYS } from './openingHours';
import type { OpeningInterval } from './types';

const DEFAULT_TIMES = { opensAt: '08:00', closesAt: '18:00' };
const BREAK_HOURS = 1;
const SECOND_INTERVAL_HOURS = 3;
const HOURS_IN_DAY = 24;

function addClockHours(time: string, hourCount: number): string {
  const hour = (Number(time.slice(0, 2)) + hourCount) % HOURS_IN_DAY;
  return String(hour).padStart(2, '0') + time.slice(2);
}

export function listDayIntervals(
  openingHours: readonly OpeningInterval[],
  weekday: number,
): OpeningInterval[] {
  return openingHours.filter(interval => interval.weekday === weekday);
}

/** Gives `weekday` the times of `intervals`, in their order. */
export function replaceDayIntervals(
  openingHours: readonly OpeningInterval[],
  weekday: number,
  intervals: readonly OpeningInterval[],
): OpeningInterval[] {
  return WEEKDAYS.flatMap(day =>
    day === weekday
      ? intervals.map(interval => ({ ...interval, weekday }))
      : listDayIntervals(openingHours, day),
  );
}

export function copyDayToWeek(
  openingHours: readonly OpeningInterval[],
  sourceWeekday: number,
): OpeningInterval[] {
  const intervals = listDayIntervals(openingHours, sourceWeekday);
  return WEEKDAYS.flatMap(weekday =>
    intervals.map(interval => ({ ...interval, weekday })),
  );
}

/** Proposes hours for a day that is switched on: those of the last open day before it. */
export function proposeDayIntervals(
  openingHours: readonly OpeningInterval[],
  weekday: number,
): OpeningInterval[] {
  const previousWeekday = Math.max(
    0,
    ...openingHours
      .map(interval => interval.weekday)
      .filter(day => day < weekday),
  );
  return previousWeekday > 0
    ? listDayIntervals(openingHours, previousWeekday)
    : [{ weekday, ...DEFAULT_TIMES }];
}

export function proposeIntervalAfter({
  weekday,
  closesAt,
}: OpeningInterval): OpeningInterval {
  const opensAt = addClockHours(closesAt, BREAK_HOURS);
  return {
    weekday,
    opensAt,
    closesAt: addClockHours(opensAt, SECOND_INTERVAL_HOURS),
  };
}
