import {
  daysInWeek,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { minBy } from 'es-toolkit';
import { getUtcOffsetMinutes } from '../shared/timeZones';
import type { OpeningInterval } from './types';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const MINUTES_IN_WEEK = daysInWeek * minutesInDay;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEK_MINUTE = 3 * minutesInDay;

/** The next opening or closing, on the venue's clock. */
interface OpeningChange {
  weekday: number;
  /** `HH:mm`. */
  time: string;
  /** 0 is today and 1 is tomorrow. */
  dayOffset: number;
  minutesUntil: number;
}

export type OpeningState =
  | { status: 'unknown' }
  | { status: 'alwaysOpen' }
  | { status: 'open' | 'closed'; nextChange: OpeningChange };

/** Converts `HH:mm` to minutes since midnight. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** `Intl` is slow on Hermes, and a filter asks once per venue about the same instant. */
const lastOffsetsByTimeZone = new Map<
  string,
  { timeMs: number; minutes: number }
>();

function getOffsetMinutes(timeZone: string, now: Date): number {
  const lastOffset = lastOffsetsByTimeZone.get(timeZone);
  if (lastOffset?.timeMs === now.getTime()) {
    return lastOffset.minutes;
  }
  const minutes = getUtcOffsetMinutes(timeZone, now);
  lastOffsetsByTimeZone.set(timeZone, { timeMs: now.getTime(), minutes });
  return minutes;
}

/** Returns the wall-clock minutes since Monday 00:00 in `timeZone`. */
function getWeekMinute(timeZone: string, now: Date): number {
  const epochMinute =
    Math.floor(now.getTime() / millisecondsInMinute) +
    getOffsetMinutes(timeZone, now);
  return (epochMinute + EPOCH_WEEK_MINUTE) % MINUTES_IN_WEEK;
}

function getWeekdayOfMinute(weekMinute: number): number {
  return (Math.floor(weekMinute / minutesInDay) % daysInWeek) + 1;
}

export function getLocalWeekday(timeZone: string, now: Date): number {
  return getWeekdayOfMinute(getWeekMinute(timeZone, now));
}

function getStartMinute({ weekday, opensAt }: OpeningInterval): number {
  return (weekday - 1) * minutesInDay + parseClockTime(opensAt);
}

function getMinutesSinceStart(
  interval: OpeningInterval,
  weekMinute: number,
): number {
  return (
    (weekMinute - getStartMinute(interval) + MINUTES_IN_WEEK) % MINUTES_IN_WEEK
  );
}

/** Positive only while `interval` is open at `weekMinute`. */
function getMinutesUntilEnd(
  interval: OpeningInterval,
  weekMinute: number,
): number {
  const clockDifference =
    parseClockTime(interval.closesAt) - parseClockTime(interval.opensAt);
  const duration =
    clockDifference > 0 ? clockDifference : clockDifference + minutesInDay;
  return duration - getMinutesSinceStart(interval, weekMinute);
}

function findOpenInterval(
  openingHours: readonly OpeningInterval[],
  weekMinute: number,
): OpeningInterval | undefined {
  return openingHours.find(
    interval => getMinutesUntilEnd(interval, weekMinute) > 0,
  );
}

function describeChange(
  weekMinute: number,
  minutesUntil: number,
  time: string,
): OpeningChange {
  return {
    weekday: getWeekdayOfMinute(weekMinute + minutesUntil),
    time,
    dayOffset: Math.floor(
      ((weekMinute % minutesInDay) + minutesUntil) / minutesInDay,
    ),
    minutesUntil,
  };
}

/** Returns false for unknown hours. */
export function isVenueOpen(
  openingHours: readonly OpeningInterval[],
  timeZone: string,
  now: Date,
): boolean {
  return (
    findOpenInterval(openingHours, getWeekMinute(timeZone, now)) !== undefined
  );
}

export function getOpeningState(
  openingHours: readonly OpeningInterval[],
  timeZone: string,
  now: Date,
): OpeningState {
  const weekMinute = getWeekMinute(timeZone, now);
  const getMinutesUntilStart = (interval: OpeningInterval) =>
    MINUTES_IN_WEEK - getMinutesSinceStart(interval, weekMinute);
  const nextInterval = minBy(openingHours, getMinutesUntilStart);
  if (!nextInterval) {
    return { status: 'unknown' };
  }

  // Adjoining intervals are one stretch of open time.
  let openMinutes = 0;
  let lastInterval: OpeningInterval | undefined;
  while (openMinutes < MINUTES_IN_WEEK) {
    const interval = findOpenInterval(openingHours, weekMinute + openMinutes);
    if (!interval) {
      return lastInterval
        ? {
            status: 'open',
            nextChange: describeChange(
              weekMinute,
              openMinutes,
              lastInterval.closesAt,
            ),
          }
        : {
            status: 'closed',
            nextChange: describeChange(
              weekMinute,
              getMinutesUntilStart(nextInterval),
              nextInterval.opensAt,
            ),
          };
    }
    openMinutes += getMinutesUntilEnd(interval, weekMinute + openMinutes);
    lastInterval = interval;
  }
  return { status: 'alwaysOpen' };
}

export function hasOverlappingIntervals(
  openingHours: readonly OpeningInterval[],
): boolean {
  return openingHours.some((interval, index) =>
    findOpenInterval(
      openingHours.filter((_, otherIndex) => otherIndex !== index),
      getStartMinute(interval),
    ),
  );
}

export function sortIntervals(
  openingHours: readonly OpeningInterval[],
): OpeningInterval[] {
  return [...openingHours].sort(
    (first, second) => getStartMinute(first) - getStartMinute(second),
  );
}
