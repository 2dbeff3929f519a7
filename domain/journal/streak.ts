import { millisecondsInDay } from 'date-fns/constants';
import { addLocalDays, type LocalDate } from '../shared/localDate';

interface Streak {
  /** The number of consecutive dates that end on `lastBrewDate`. */
  streakDays: number;
  longestStreakDays: number;
  lastBrewDate: LocalDate | null;
}

/** `localDates` may be in any order and may repeat. */
export function computeStreak(localDates: Iterable<LocalDate>): Streak {
  const sortedDates = [...new Set(localDates)].sort();
  let streakDays = 0;
  let longestStreakDays = 0;
  let previousTimeMs = -Infinity;
  for (const localDate of sortedDates) {
    // A date without a time parses as UTC midnight, so every day is 24 h long.
    const timeMs = Date.parse(localDate);
    streakDays =
      timeMs - previousTimeMs === millisecondsInDay ? streakDays + 1 : 1;
    longestStreakDays = Math.max(longestStreakDays, streakDays);
    previousTimeMs = timeMs;
  }
  return {
    streakDays,
    longestStreakDays,
    lastBrewDate: sortedDates.at(-1) ?? null,
  };
}

/** Returns 0 once a whole day has passed without a brew. After westward travel `lastBrewDate` can be later than `today`. */
export function getRunningStreakDays(
  { streakDays, lastBrewDate }: Pick<Streak, 'streakDays' | 'lastBrewDate'>,
  today: LocalDate,
): number {
  return lastBrewDate !== null && lastBrewDate >= addLocalDays(today, -1)
    ? streakDays
    : 0;
}
