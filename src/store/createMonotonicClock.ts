/**
 * Returns a clock in epoch milliseconds whose readings always increase and exceed `minTime`.
 * Reads and writes are ordered by it, also after the user sets the phone's clock back.
 */
export function createMonotonicClock(minTime: number): () => number {
  let lastTime = minTime;
  return () => {
    lastTime = Math.max(Date.now(), lastTime + 1);
    return lastTime;
  };
}
