import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { pick } from 'es-toolkit';
import type { CoffeeEvent, EventDetails } from '../../../domain/events/types';
import { getPortableTimeZone } from '../../../domain/shared/timeZones';

const DEFAULT_START_HOUR = 17;
const DEFAULT_DURATION_MS = 2 * millisecondsInHour;

export type EventFormValues = Omit<EventDetails, 'kind'>;

/** A new event starts tomorrow afternoon in `timeZone`. */
export function getEventFormValues(
  event: CoffeeEvent | undefined,
  timeZone: string | undefined,
): EventFormValues {
  if (event) {
    return pick(event, ['title', 'description', 'startsAt', 'endsAt']);
  }
  const now = new TZDate(Date.now(), timeZone && getPortableTimeZone(timeZone));
  const tomorrow = addDays(startOfDay(now), 1);
  const startsAt = setHours(tomorrow, DEFAULT_START_HOUR).getTime();

  return {
    title: '',
    description: '',
    startsAt,
    endsAt: startsAt + DEFAULT_DURATION_MS,
  };
}
