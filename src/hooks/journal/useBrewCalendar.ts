import { addMonths } from 'date-fns/addMonths';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { getDeviceLocalDate } from '../../../domain/journal/buildBrewEntry';
import type { LocalDate } from '../../../domain/shared/localDate';
import type { JournalEntry } from '../../store/journal/brewEntries';
import { useStreak } from './useStreak';

/** The calendar shows the month of the selected date. `initialDate` can come from a link, so it is checked. */
export function useBrewCalendar(
  entries: JournalEntry[],
  initialDate: string = '',
) {
  const streak = useStreak(entries);
  const [selectedDate, selectDate] = useState<LocalDate>(
    isValid(parseISO(initialDate))
      ? getDeviceLocalDate(parseISO(initialDate))
      : streak.today,
  );

  function shiftMonth(monthCount: number): void {
    const shiftedTime = addMonths(parseISO(selectedDate), monthCount).getTime();
    selectDate(getDeviceLocalDate(Math.min(shiftedTime, Date.now())));
  }

  return {
    streak,
    selectedDate,
    selectedEntries: entries.filter(entry => entry.localDate === selectedDate),
    selectDate,
    shiftMonth,
  };
}
