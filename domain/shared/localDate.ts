import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getUtcOffsetMinutes } from './timeZones';

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

function formatUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** Returns the calendar date of the instant `timeMs` in the IANA zone `timeZone`. */
export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  const offsetMinutes = getUtcOffsetMinutes(timeZone, new Date(timeMs));
  return formatUtcDate(timeMs + offsetMinutes * millisecondsInMinute);
}

export function addLocalDays(
  localDate: LocalDate,
  dayCount: number,
): LocalDate {
  return formatUtcDate(Date.parse(localDate) + dayCount * millisecondsInDay);
}

export function isValidTimeZone(timeZone: string): boolean {
  return !Number.isNaN(getUtcOffsetMinutes(timeZone, new Date(0)));
}
