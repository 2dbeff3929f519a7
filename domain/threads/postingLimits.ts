import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { PostingPause } from './types';

export const RATE_LIMIT_POST_COUNT = 20;
export const RATE_LIMIT_WINDOW_MS = 10 * millisecondsInMinute;
export const RATE_LIMIT_PAUSE_MS = 15 * millisecondsInMinute;

const CURATOR_PAUSE_DAYS = 7;
export const CURATOR_PAUSE_MS = CURATOR_PAUSE_DAYS * millisecondsInDay;

/** Unlike a rate limit's pause, a curator's also stops review comments, photos and shared recipes. */
export function isPausedByCurator(
  pause: PostingPause | null | undefined,
  now: number,
): boolean {
  return pause?.cause === 'curator' && pause.endsAt > now;
}
