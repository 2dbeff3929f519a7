import { secondsInHour, secondsInMinute } from 'date-fns/constants';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `durationS` as `2:30`, or `1:02:30` from one hour. `parseDuration` reads the result. */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
