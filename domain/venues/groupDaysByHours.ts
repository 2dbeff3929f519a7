import { listDayIntervals } from './editOpeningHours';
import { WEEKDAYS, sortIntervals } from './openingHours';
import type { OpeningInterval } from './types';

interface DayGroup {
  firstWeekday: number;
  lastWeekday: number;
  /** Those of `firstWeekday`. */
  intervals: OpeningInterval[];
}

function serializeTimes(intervals: OpeningInterval[]): string {
  return intervals.map(({ opensAt, closesAt }) => opensAt + closesAt).join();
}

/** Groups consecutive open days that have the same times. */
export function groupDaysByHours(
  openingHours: readonly OpeningInterval[],
): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const intervals = sortIntervals(listDayIntervals(openingHours, weekday));
    const lastGroup = groups.at(-1);
    if (
      lastGroup &&
      serializeTimes(lastGroup.intervals) === serializeTimes(intervals)
    ) {
      lastGroup.lastWeekday = weekday;
    } else {
      groups.push({ firstWeekday: weekday, lastWeekday: weekday, intervals });
    }
  }
  return groups.filter(group => group.intervals.length > 0);
}
