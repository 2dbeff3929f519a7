import { secondsInHour, secondsInMinute } from 'date-fns/constants';

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const HOUR_UNIT = '(?:hours?|hrs?|h|std|год|時間)';
const HOURS = `(?:${NUMBER}${HOUR_UNIT})?`;
const MINUTES = `(?:${NUMBER}(?:minutes?|mins?|m|хв|分|['’′]))?`;
const SECONDS = `(?:${NUMBER}(?:seconds?|secs?|sek|seg|s|mp|сек|с|秒|["”]|′′)?)?`;
const UNIT_FORMAT = new RegExp(`^${HOURS}${MINUTES}${SECONDS}$`);
/** In `12h30`, the number without a unit counts minutes. */
const HOURS_AND_MINUTES_FORMAT = new RegExp(`^${NUMBER}${HOUR_UNIT}${NUMBER}$`);
const SHORT_CLOCK_FORMAT = /^()(\d+):([0-5]\d)(?:min)?$/;
const LONG_CLOCK_FORMAT = /^(\d+):([0-5]\d):([0-5]\d)$/;
/** `2.30` can mean 2.3 s or 2 min 30 s, and `2 30` can mean 230 s or 2 min 30 s. */
const AMBIGUOUS_FORMAT = /^\d+\s*\.\s*\d{2,}$|\d\s+\d/;

/**
 * Parses `150`, `2:30`, `1:02:30`, `2 min 30 s` or `12 h` into whole seconds.
 * Returns undefined for unreadable or ambiguous text.
 */
export function parseDuration(text: string): number | undefined {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/,/g, '.');
  if (normalizedText === '' || AMBIGUOUS_FORMAT.test(normalizedText)) {
    return undefined;
  }
  const compactText = normalizedText.replace(/\s/g, '');
  const match =
    SHORT_CLOCK_FORMAT.exec(compactText) ??
    LONG_CLOCK_FORMAT.exec(compactText) ??
    HOURS_AND_MINUTES_FORMAT.exec(compactText) ??
    UNIT_FORMAT.exec(compactText);
  if (!match) {
    return undefined;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Math.round(
    Number(hours) * secondsInHour +
      Number(minutes) * secondsInMinute +
      Number(seconds),
  );
}
