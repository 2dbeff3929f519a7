const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/** Returns the delay before the next attempt, after `retryCount` earlier retries. */
export function computeBackoffMs(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
