import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { getDeviceLocalDate } from '../../../domain/journal/buildBrewEntry';
import { getLocalMonth } from '../../../domain/journal/journalOverview';
import type { LocalDate } from '../../../domain/shared/localDate';
import type { JournalEntry } from '../../store/journal/brewEntries';
import { useStreak } from './useStreak';

export type BrewCalendar = ReturnType<typeof useBrewCalendar>;

/** The calendar shows the month of the selected date. A future `initialDate` from a link selects today. */
export function useBrewCalendar(
  entries: JournalEntry[],
  initialDate?: LocalDate,
) {
  const streak = useStreak(entries);
  const [selectedDate, selectDate] = useState(
    initialDate && initialDate < streak.today ? initialDate : streak.today,
  );
  const month = getLocalMonth(selectedDate);
  const monthEntries = useMemo(
    () => entries.filter(entry => getLocalMonth(entry.localDate) === month),
    [entries, month],
  );

  function shiftMonth(monthCount: number): void {
    const shiftedTime = addMonths(parseISO(selectedDate), monthCount).getTime();
    selectDate(getDeviceLocalDate(Math.min(shiftedTime, Date.now())));
  }

  return {
    streak,
    selectedDate,
    monthEntries,
    listDayEntries: (localDate: LocalDate) =>
      monthEntries.filter(entry => entry.localDate === localDate),
    selectDate,
    shiftMonth,
  };
}
