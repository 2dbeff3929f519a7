import { useMemo } from 'react';
import {
  computeStreak,
  getRunningStreakDays,
} from '../../../domain/journal/streak';
import type { BrewEntry } from '../../../domain/journal/types';
import type { LocalDate } from '../../../domain/shared/localDate';
import { useToday } from '../time/useToday';

export interface StreakStatus {
  today: LocalDate;
  brewDates: ReadonlySet<LocalDate>;
  /** 0 when the streak has lapsed. */
  runningDays: number;
  longestDays: number;
}

/** Computes the streak from the phone's entries, so it includes those that have not synced. */
export function useStreak(entries: readonly BrewEntry[]): StreakStatus {
  const today = useToday();
  return useMemo(() => {
    const brewDates = new Set(entries.map(entry => entry.localDate));
    const streak = computeStreak(brewDates);
    return {
      today,
      brewDates,
      runningDays: getRunningStreakDays(streak, today),
      longestDays: streak.longestStreakDays,
    };
  }, [entries, today]);
}
