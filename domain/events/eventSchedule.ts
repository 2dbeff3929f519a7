import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getLocalDate } from '../shared/localDate';
import type { CoffeeEvent, EventSummary } from './types';

/** An evening event that ends this soon after midnight is a one-day event. */
const OVERNIGHT_TOLERANCE_MS = 5 * millisecondsInHour;

type EventPhase = 'upcoming' | 'running' | 'ended' | 'cancelled';

export function getEventPhase(
  { status, startsAt, endsAt }: EventSummary,
  now: number,
): EventPhase {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (endsAt <= now) {
    return 'ended';
  }
  return startsAt <= now ? 'running' : 'upcoming';
}

export function isEventActive(event: EventSummary, now: number): boolean {
  return event.status === 'scheduled' && event.endsAt > now;
}

/** Counts calendar days in the event's time zone. */
export function countEventDays({
  startsAt,
  endsAt,
  timeZone,
}: CoffeeEvent): number {
  const firstDate = getLocalDate(startsAt, timeZone);
  const lastDate = getLocalDate(
    Math.max(startsAt, endsAt - OVERNIGHT_TOLERANCE_MS),
    timeZone,
  );
  return (Date.parse(lastDate) - Date.parse(firstDate)) / millisecondsInDay + 1;
}
